import type { BranchIndex, TenGod } from '../services/sexagenaryCycle';

export interface DayPillarReading {
  /** The pillar's traditional image, such as "a tall tree beside a spring". */
  title: string;
  personality: string;
  strengths: string;
  wealth: string;
  career: string;
}

/** Keyed by the pillar's two hanja. */
export type DayPillarReadings = Record<string, DayPillarReading>;

export interface DailyReadings {
  /** Keyed by the ten god of today's stem. */
  themes: Record<TenGod, { headline: string; work: string }>;
  /** Keyed by the ten god of today's branch. */
  details: Record<TenGod, { people: string; money: string }>;
  /** Indexed by today's `branchIndex`. */
  safetyTips: Record<BranchIndex, string>;
}
