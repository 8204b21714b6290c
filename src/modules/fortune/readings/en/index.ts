import type { DayPillarReadings } from '../types';
import { earthReadings } from './earth';
import { fireReadings } from './fire';
import { metalReadings } from './metal';
import { waterReadings } from './water';
import { woodReadings } from './wood';

export { dailyReadings } from './daily';

export const dayPillarReadings: DayPillarReadings = {
  ...woodReadings,
  ...fireReadings,
  ...earthReadings,
  ...metalReadings,
  ...waterReadings,
};
