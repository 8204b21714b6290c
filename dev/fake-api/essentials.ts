import type { FakeModule } from './types';

export function createFakeEssentials(): FakeModule<null> {
  return { data: null, routes: {} };
}
