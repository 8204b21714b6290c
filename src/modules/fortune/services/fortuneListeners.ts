import type { StartListening } from '@/lib/redux';
import { accountDeleted } from '@/lib/session';

import { eraseFortuneData } from './fortuneStorage';

export function startFortuneListeners(startListening: StartListening): void {
  startListening({ actionCreator: accountDeleted, effect: eraseFortuneData });
}
