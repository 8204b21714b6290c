import type { FakeModule } from './types';

export function createFakeSites(): FakeModule<null> {
  return { data: null, routes: {} };
}
