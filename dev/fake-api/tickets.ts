import type { FakeModule } from './types';

export function createFakeTickets(): FakeModule<null> {
  return { data: null, routes: {} };
}
