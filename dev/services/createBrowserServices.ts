import { createServerServices } from '@/bootstrap/createServerServices';
import { createServerPushGateway } from '@/modules/notifications';
import type { ConnectivityService, PlatformServices, SecureStorage } from '@/platform';

import { browserFiles } from './browserFiles';
import { browserPhotos } from './browserPhotos';
import { createBannerPresenter } from './createBannerPresenter';
import { createFakeLocation } from './createFakeDeviceServices';
import { createFakeBackgroundScheduler } from './createFakeNotificationServices';
import { fakeDateTimePicker } from './fakeDateTimePicker';
import { loadBrowserFonts } from './loadBrowserFonts';

const connectivity: ConnectivityService = {
  subscribe(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: controller.signal });
    window.addEventListener('offline', () => listener(false), { signal: controller.signal });
    // navigator.onLine is false on a computer that has only a loopback interface.
    listener(true);
    return () => controller.abort();
  },
};

const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(`secure:${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`secure:${key}`),
};

export function createBrowserServices(apiUrl: string): PlatformServices {
  loadBrowserFonts();
  const serverServices = createServerServices(apiUrl);
  return {
    ...serverServices,
    connectivity,
    dateTimePicker: fakeDateTimePicker,
    files: browserFiles,
    location: createFakeLocation(),
    notificationPresenter: createBannerPresenter(),
    photos: browserPhotos,
    pushGateway: createServerPushGateway(
      { ...serverServices, secureStorage },
      createFakeBackgroundScheduler(),
    ),
    secureStorage,
  };
}
