import { createServerPushGateway, type ServerPushServices } from '@/modules/notifications';
import type { NotificationServices } from '@/platform';
import { backgroundScheduler } from '@/platform/device/backgroundScheduler';
import { createNotifeePresenter } from '@/platform/device/createNotifeePresenter';

import { defineBackgroundTask } from './backgroundTask';

/** Creates the phone's notification services and defines their handlers for a background launch. */
export function startNotificationServices(services: ServerPushServices): NotificationServices {
  const notificationServices = {
    pushGateway: createServerPushGateway(services, backgroundScheduler),
    notificationPresenter: createNotifeePresenter(),
  };
  defineBackgroundTask(notificationServices);
  return notificationServices;
}
