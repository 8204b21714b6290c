import type { Translator } from '@/lib/i18n';
import type { NotificationPresenter, PushMessage } from '@/platform';

import { describeNotification } from './describeNotification';
import { getNotificationLink } from './notificationLink';

/** Shows `message` as a system notification. Without the permission it reaches only the inbox. */
export async function displayMessage(
  presenter: NotificationPresenter,
  message: PushMessage,
  translator: Translator,
): Promise<void> {
  if (!(await presenter.hasPermission())) return;

  const { t } = translator;
  const channelName = t(`notifications.types.${message.type}`, {
    defaultValue: t('notifications.inbox.title'),
  });
  await presenter.displayNotification({
    id: message.id,
    ...describeNotification(message, translator),
    timestamp: Date.parse(message.createdAt),
    channel: { id: message.type, name: channelName },
    data: getNotificationLink(message),
  });
}
