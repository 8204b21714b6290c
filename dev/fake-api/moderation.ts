import type { FakeModule } from './types';

export function createFakeModeration(): FakeModule<null> {
  return { data: null, routes: {} };
}
