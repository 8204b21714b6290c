import { StackActions } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';
import { z } from 'zod';

import { api, type Notification } from '@/lib/api';
import { navigationRef } from '@/lib/navigation';
import type { AppThunk } from '@/lib/redux';

const baseLinkSchema = z.object({ notificationId: z.string() });

/** A route and its parameters as flat strings, which the operating system can store. */
export const notificationLinkSchema = z.discriminatedUnion('route', [
  baseLinkSchema.extend({ route: z.literal('IncentiveNotices'), noticeId: z.string() }),
  baseLinkSchema.extend({ route: z.literal('DrawDetail'), weekId: z.string() }),
  baseLinkSchema.extend({ route: z.literal('PostDetail'), postId: z.string() }),
  baseLinkSchema.extend({ route: z.literal('Inbox') }),
]);

export type NotificationLink = z.infer<typeof notificationLinkSchema>;

export function getNotificationLink(notification: Notification): NotificationLink {
  const { id: notificationId, incentive, drawResult, reply, moderation } = notification;
  if (incentive) return { notificationId, route: 'IncentiveNotices', noticeId: incentive.noticeId };
  if (drawResult) return { notificationId, route: 'DrawDetail', weekId: drawResult.weekId };

  const postId = reply?.postId ?? moderation?.postId;
  if (postId) return { notificationId, route: 'PostDetail', postId };
  return { notificationId, route: 'Inbox' };
}

/** Marks the notification as read and opens its screen, unless that is the current one. */
export function openNotification({
  notificationId,
  route,
  ...params
}: NotificationLink): AppThunk<void> {
  return (dispatch) => {
    void dispatch(
      api.endpoints.markNotificationRead.initiate({ notificationId }, { track: false }),
    );

    const currentRoute = navigationRef.getCurrentRoute();
    if (currentRoute?.name === route && shallowEqual(currentRoute.params ?? {}, params)) return;
    // `navigate` would reuse an open post's screen, along with its half-written comment.
    navigationRef.dispatch(StackActions.push(route, params));
  };
}
