import type { PlatformServices } from '@/platform';
import { connectivity } from '@/platform/device/connectivity';
import { createNotifeePresenter } from '@/platform/device/createNotifeePresenter';
import { dateTimePicker } from '@/platform/device/dateTimePicker';
import { files } from '@/platform/device/files';
import { location } from '@/platform/device/location';
import { photos } from '@/platform/device/photos';
import { secureStorage } from '@/platform/device/secureStorage';

import { createServerServices } from './createServerServices';

export function createDeviceServices(apiUrl: string): PlatformServices {
  return {
    ...createServerServices(apiUrl),
    connectivity,
    dateTimePicker,
    files,
    location,
    notificationPresenter: createNotifeePresenter(),
    photos,
    secureStorage,
  };
}
