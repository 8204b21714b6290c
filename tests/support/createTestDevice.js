import { AxiosError } from 'axios';

import { createServerServices } from '@/bootstrap/createServerServices';
import { storedOnboardingFlag, writeSession } from '@/lib/session/sessionStorage';
import { createSession } from '@/lib/session/sessionThunks';
import { createServerPushGateway } from '@/modules/notifications';

import { createFakeApi } from '../../dev/fake-api/createFakeApi';
import {
  createFakeConnectivity,
  createFakeFiles,
  createFakeLocation,
  createFakePhotos,
  createFakeSecureStorage,
} from '../../dev/services/createFakeDeviceServices';
import {
  createFakeBackgroundScheduler,
  createFakeNotificationServices,
} from '../../dev/services/createFakeNotificationServices';
import { createFakeRealtimeClient } from '../../dev/services/createFakeRealtimeClient';
import { fakeDateTimePicker } from '../../dev/services/fakeDateTimePicker';

export function createNetworkError() {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/**
 * Creates a phone's fake services, connected to `server` if given and to the fake API otherwise.
 * `requests` records every request. `intercept(request, send)` wraps each one that is sent online.
 */
export function createTestDevice(server) {
  const fakeApi = server ? undefined : createFakeApi();
  const secureStorage = createFakeSecureStorage();
  const serverServices = server
    ? createServerServices(server.apiUrl)
    : {
        apiUrl: 'https://api.example',
        httpAdapter: fakeApi.adapter,
        realtime: createFakeRealtimeClient(),
      };

  const device = {
    fakeApi,
    backgroundScheduler: createFakeBackgroundScheduler(),
    requests: [],
    intercept: (_request, send) => send(),
    services: {
      ...createFakeNotificationServices(),
      ...serverServices,
      connectivity: createFakeConnectivity(),
      dateTimePicker: fakeDateTimePicker,
      files: createFakeFiles(),
      location: createFakeLocation(),
      photos: createFakePhotos(),
      secureStorage,
      async httpAdapter(config) {
        const request = {
          route: `${config.method.toUpperCase()} ${config.url}`,
          params: config.params,
          headers: config.headers,
          body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
        };
        device.requests.push(request);
        if (!device.services.connectivity.isOnline) throw createNetworkError();
        return device.intercept(request, () => serverServices.httpAdapter(config));
      },
    },

    /** Stores `account`: 'newUser', 'visitor', a test login's kind, or a credentials object. */
    async storeAccount(account) {
      if (account === 'newUser') return;
      await storedOnboardingFlag.write(true);
      if (account === 'visitor') return;
      await writeSession(secureStorage, await createSession(await getCredentials(account)));
    },
  };

  if (server) {
    const { services, backgroundScheduler } = device;
    services.pushGateway = createServerPushGateway(services, backgroundScheduler);
  }

  function getCredentials(account) {
    if (typeof account !== 'string') return account;
    return server
      ? server.signIn(account)
      : fakeApi.data.accounts.find(({ kind }) => kind === account);
  }

  return device;
}
