import { randomUUID } from 'expo-crypto';

import type {
  AlertPrefs,
  IncentiveNoticeInput,
  IncentiveReach,
  Notification,
  PublishedIncentive,
  UnreadCount,
} from '@/lib/api';
import { getKoreaDate } from '@/lib/korea-time';
import type { PushListener } from '@/platform';

import { getItemById, paginateItems } from './responses';
import type { FakeModule, FakeRequest } from './types';

interface FakeNotificationsData {
  alertPrefs: AlertPrefs;
  inbox: Notification[];
  notices: PublishedIncentive[];
  /** The reach of every notice. */
  memberCount: number;
}

export function createFakeNotification(
  fields: Pick<Notification, 'type'> & Partial<Notification>,
): Notification {
  return {
    id: randomUUID(),
    actorNickname: null,
    isRead: false,
    isExpired: false,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

export function createFakeNotice(fields: Partial<PublishedIncentive> = {}): PublishedIncentive {
  return {
    id: randomUUID(),
    site: '이천 마장 물류센터 야간조',
    industry: 'logistics',
    region: '41500',
    amountWon: 50_000,
    validDate: getKoreaDate(Date.now()),
    status: 'valid',
    recipientCount: 1,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

export function createFakeIncentiveAlert({
  id,
  site,
  amountWon,
  validDate,
}: PublishedIncentive): Notification {
  return createFakeNotification({
    type: 'incentive',
    incentive: { noticeId: id, site, amountWon, validDate },
  });
}

/** `onAlert` receives the alert of each published notice, whatever the preferences are. */
export function createFakeNotifications(onAlert?: PushListener): FakeModule<FakeNotificationsData> {
  const data: FakeNotificationsData = {
    alertPrefs: {
      incentives: false,
      minAmountWon: null,
      regions: [],
      drawResults: true,
      replies: true,
    },
    inbox: [],
    notices: [createFakeNotice()],
    memberCount: 1,
  };

  return {
    data,
    routes: {
      'GET /notifications': (request) => paginateItems(data.inbox, request),
      'GET /notifications/unread-count': (): UnreadCount => ({
        unreadCount: data.inbox.filter(({ isRead, isExpired }) => !isRead && !isExpired).length,
      }),
      'PUT /notifications/read': () => {
        for (const notification of data.inbox) notification.isRead = true;
      },
      'PUT /notifications/{notificationId}/read': ({ params }) => {
        getItemById(data.inbox, params.notificationId).isRead = true;
      },
      'GET /alert-prefs': () => data.alertPrefs,
      'PUT /alert-prefs': ({ body }: FakeRequest<AlertPrefs>) => {
        data.alertPrefs = body;
        return body;
      },
      'GET /incentives': (request) =>
        paginateItems(
          data.notices.filter(({ status }) => status === 'valid'),
          request,
        ),
      'GET /incentives/history': (request) => paginateItems(data.notices, request),
      'GET /incentives/reach': (): IncentiveReach => ({ memberCount: data.memberCount }),
      'GET /incentives/{noticeId}': ({ params }) => getItemById(data.notices, params.noticeId),
      'POST /incentives': async ({ body }: FakeRequest<IncentiveNoticeInput>) => {
        const notice = createFakeNotice({ ...body, recipientCount: data.memberCount });
        const alert = createFakeIncentiveAlert(notice);
        data.notices.unshift(notice);
        data.inbox.unshift(alert);
        await onAlert?.(alert);
        return notice;
      },
      'DELETE /incentives/{noticeId}': ({ params }) => {
        getItemById(data.notices, params.noticeId).status = 'withdrawn';
      },
    },
  };
}
