import type { FakeModule } from './types';

export function createFakeNotifications(): FakeModule<null> {
  return { data: null, routes: {} };
}
