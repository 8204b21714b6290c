import { z } from 'zod';

import type { ListJobsApiArg } from '@/lib/api';
import { INDUSTRIES } from '@/lib/industries';
import type { Coordinates } from '@/platform';

export const jobFiltersSchema = z.object({
  keyword: z.string(),
  industry: z.enum(INDUSTRIES).nullable(),
  regionCode: z.string().nullable(),
  /** The rounded position while "near me" is on. It excludes `regionCode`. */
  coordinates: z.object({ latitude: z.number(), longitude: z.number() }).nullable(),
  isDailyPayOnly: z.boolean(),
});

export type JobFilters = z.infer<typeof jobFiltersSchema>;

export const DEFAULT_JOB_FILTERS: JobFilters = {
  keyword: '',
  industry: null,
  regionCode: null,
  coordinates: null,
  isDailyPayOnly: false,
};

export function hasActiveFilters(filters: JobFilters): boolean {
  return Object.values(filters).some(Boolean);
}

/** Rounds to two decimals, about 1 km, so that the exact position never leaves the phone. */
export function roundCoordinates({ latitude, longitude }: Coordinates): Coordinates {
  return { latitude: Number(latitude.toFixed(2)), longitude: Number(longitude.toFixed(2)) };
}

export function buildJobQuery(filters: JobFilters): ListJobsApiArg {
  return {
    q: filters.keyword || undefined,
    industry: filters.industry ?? undefined,
    region: filters.regionCode ?? undefined,
    lat: filters.coordinates?.latitude,
    lng: filters.coordinates?.longitude,
    payPeriod: filters.isDailyPayOnly ? 'day' : undefined,
  };
}
