import type { Language } from '@/lib/i18n';

import * as en from '../readings/en';
import * as ko from '../readings/ko';
import type { DayPillarReading } from '../readings/types';
import { computeDayPillar } from './computeBirthChart';
import {
  describePillar,
  formatPillarHanja,
  type Pillar,
  type PillarCharacters,
} from './sexagenaryCycle';

export interface DailyFortune {
  characters: PillarCharacters;
  headline: string;
  work: string;
  people: string;
  money: string;
  safetyTip: string;
}

const READINGS = { en, ko };

export function getDayPillarReading(dayPillar: Pillar, language: Language): DayPillarReading {
  const hanja = formatPillarHanja(dayPillar);
  const reading = READINGS[language].dayPillarReadings[hanja];
  if (!reading) throw new RangeError(`dayPillar ${hanja} is not in the sexagenary cycle`);
  return reading;
}

/** Relates the day pillar of `today`, a Korean calendar date, to the stem of `dayPillar`. */
export function getDailyFortune(
  dayPillar: Pillar,
  today: string,
  language: Language,
): DailyFortune {
  const { themes, details, safetyTips } = READINGS[language].dailyReadings;
  const todayPillar = computeDayPillar(today);
  const characters = describePillar(todayPillar, dayPillar);
  return {
    characters,
    ...themes[characters.stem.tenGod],
    ...details[characters.branch.tenGod],
    safetyTip: safetyTips[todayPillar.branchIndex],
  };
}
