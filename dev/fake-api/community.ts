import type { FakeModule } from './types';

export function createFakeCommunity(): FakeModule<null> {
  return { data: null, routes: {} };
}
