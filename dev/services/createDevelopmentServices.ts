import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type * as DeviceServicesModule from '@/bootstrap/createDeviceServices';
import type { PlatformServices } from '@/platform';

import { createFakeApi } from '../fake-api/createFakeApi';
import { createBrowserServices } from './createBrowserServices';
import { createFakePushGateway } from './createFakeNotificationServices';
import { createFakeRealtimeClient } from './createFakeRealtimeClient';

/** The development API runs on the same host as Metro. */
function getApiUrl(): string {
  const [metroHost] = Constants.expoConfig?.hostUri?.split(':') ?? [];
  return (
    process.env.EXPO_PUBLIC_API_URL ??
    `http://${metroHost ?? '127.0.0.1'}:${process.env.EXPO_PUBLIC_API_PORT}`
  );
}

function createPlatformServices(apiUrl: string): PlatformServices {
  if (Platform.OS === 'web') return createBrowserServices(apiUrl);
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- native modules throw on import in a browser
  const deviceModule = require('@/bootstrap/createDeviceServices') as typeof DeviceServicesModule;
  return deviceModule.createDeviceServices(apiUrl);
}

export function createDevelopmentServices(): PlatformServices {
  const services = createPlatformServices(getApiUrl());
  if (process.env.EXPO_PUBLIC_FAKE_API !== 'true') return services;
  const pushGateway = createFakePushGateway();
  return {
    ...services,
    httpAdapter: createFakeApi(pushGateway.fireMessage).adapter,
    realtime: createFakeRealtimeClient(),
    pushGateway,
  };
}
