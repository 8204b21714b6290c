import type { FakeModule } from './types';

export function createFakeJobs(): FakeModule<null> {
  return { data: null, routes: {} };
}
