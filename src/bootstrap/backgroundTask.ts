import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { createTranslator, readLanguagePreference, resolveLanguage } from '@/lib/i18n';
import { displayMessage, type ServerPushGateway } from '@/modules/notifications';
import type { NotificationPresenter } from '@/platform';
import { BACKGROUND_TASK_NAME } from '@/platform/device/backgroundScheduler';

interface BackgroundTaskServices {
  pushGateway: ServerPushGateway;
  notificationPresenter: NotificationPresenter;
}

/** Call while the entry file loads: a background launch has no React tree and no store. */
export function defineBackgroundTask({
  pushGateway,
  notificationPresenter,
}: BackgroundTaskServices): void {
  defineTask(BACKGROUND_TASK_NAME, async () => {
    try {
      const translator = createTranslator(resolveLanguage(await readLanguagePreference()));
      await pushGateway.deliverPendingMessages((message) =>
        displayMessage(notificationPresenter, message, translator),
      );
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });
}
