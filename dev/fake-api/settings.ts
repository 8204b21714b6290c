import type { FakeModule } from './types';

export function createFakeSettings(): FakeModule<null> {
  return { data: null, routes: {} };
}
