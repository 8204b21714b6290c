import type { AxiosAdapter } from 'axios';

import type { PushListener } from '@/platform';

import { createFakeAccounts } from './accounts';
import { createFakeCommunity } from './community';
import { createFakeAdapter } from './createFakeAdapter';
import { createFakeEssentials } from './essentials';
import { createFakeJobs } from './jobs';
import { createFakeModeration } from './moderation';
import { createFakeNotifications } from './notifications';
import { createFakeSettings } from './settings';
import { createFakeSites } from './sites';
import { createFakeTickets } from './tickets';
import type { FakeModule } from './types';

/** `data` holds each module's data by module name. Assigning to `routes` replaces a handler. */
export interface FakeApi extends FakeModule<Record<string, unknown>> {
  adapter: AxiosAdapter;
}

/** An in-memory fake of the main routes. It stores and returns data and applies no server rule. */
export function createFakeApi(onAlert?: PushListener): FakeApi {
  const accounts = createFakeAccounts();
  const modules = Object.entries({
    accounts,
    community: createFakeCommunity(),
    essentials: createFakeEssentials(),
    jobs: createFakeJobs(),
    moderation: createFakeModeration(),
    notifications: createFakeNotifications(onAlert),
    settings: createFakeSettings(),
    sites: createFakeSites(),
    tickets: createFakeTickets(),
  });
  const routes = Object.fromEntries(modules.flatMap(([, module]) => Object.entries(module.routes)));

  return {
    routes,
    data: Object.fromEntries(modules.map(([name, module]) => [name, module.data])),
    adapter: createFakeAdapter(
      routes,
      (token) => accounts.data.find(({ accessToken }) => accessToken === token)?.user ?? null,
    ),
  };
}
