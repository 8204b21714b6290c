import type { PlatformServices } from '@/platform';
import { connectivity } from '@/platform/device/connectivity';
import { dateTimePicker } from '@/platform/device/dateTimePicker';
import { files } from '@/platform/device/files';
import { location } from '@/platform/device/location';
import { photos } from '@/platform/device/photos';
import { secureStorage } from '@/platform/device/secureStorage';

import { createServerServices } from './createServerServices';
import { startNotificationServices } from './startNotificationServices';

export function createDeviceServices(apiUrl: string): PlatformServices {
  const serverServices = createServerServices(apiUrl);
  return {
    ...serverServices,
    ...startNotificationServices({ ...serverServices, secureStorage }),
    connectivity,
    dateTimePicker,
    files,
    location,
    photos,
    secureStorage,
  };
}
