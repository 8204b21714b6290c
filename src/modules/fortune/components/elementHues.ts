import type { Hue } from '@/theme';

import type { FiveElement } from '../services/sexagenaryCycle';

export const ELEMENT_HUES: Record<FiveElement, Hue> = {
  wood: 'green',
  fire: 'rose',
  earth: 'amber',
  metal: 'slate',
  water: 'blue',
};
