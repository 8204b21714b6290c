import type { OperatorInfo } from '@/lib/api';

import type { FakeModule } from './types';

export function createFakeSettings(): FakeModule<OperatorInfo> {
  const operator: OperatorInfo = {
    name: '하루품 운영팀',
    contact: 'operator@harupum.example',
    filingNumber: 'J0000000000000',
  };
  return {
    data: operator,
    routes: {
      'GET /operator-info': () => operator,
      'DELETE /me': () => undefined,
    },
  };
}
