import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { api, type ApiTag } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useAppDispatch, useAppSelector } from '@/lib/redux';
import { selectAccountKey } from '@/lib/session';
import { type PushMessage, usePlatform } from '@/platform';

import { useAlertPrefsQuery } from '../hooks/useAlertPrefs';
import { displayMessage } from '../services/displayMessage';
import { notificationLinkSchema, openNotification } from '../services/notificationLink';
import { registerInstallation } from '../services/pushRegistration';

/** The other server data that a message of each type makes stale. */
const TAGS_BY_TYPE: Partial<Record<PushMessage['type'], ApiTag[]>> = {
  incentive: ['incentives'],
  drawResult: ['draws'],
  moderation: ['accounts', 'posts', 'comments'],
};

/** Displays the member's notifications and opens a pressed one. Mount it once navigation is ready. */
export function NotificationListener(): ReactNode {
  const accountKey = useAppSelector(selectAccountKey);
  return accountKey === null ? null : <MemberNotificationListener key={accountKey} />;
}

function MemberNotificationListener(): null {
  const { notificationPresenter, pushGateway } = usePlatform();
  const translator = useTranslation();
  const dispatch = useAppDispatch();
  // Keeps the cached preferences current, so that they can be edited offline.
  useAlertPrefsQuery();

  const handleMessage = useEffectEvent((message: PushMessage) => {
    dispatch(api.util.invalidateTags(['notifications', ...(TAGS_BY_TYPE[message.type] ?? [])]));
    return displayMessage(notificationPresenter, message, translator);
  });

  useEffect(() => {
    const unsubscribe = pushGateway.onReceive((message) => handleMessage(message));
    // Registration runs at every launch, which is the retry after a failure.
    registerInstallation(pushGateway).catch(() => undefined);
    return unsubscribe;
  }, [pushGateway]);

  useEffect(
    () =>
      notificationPresenter.onPress((data) => {
        const link = notificationLinkSchema.safeParse(data).data;
        if (link) dispatch(openNotification(link));
      }),
    [dispatch, notificationPresenter],
  );

  return null;
}
