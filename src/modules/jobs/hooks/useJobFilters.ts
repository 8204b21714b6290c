import { useCallback } from 'react';

import { useAppDispatch, useAppSelector } from '@/lib/redux';

import type { JobFilters } from '../services/jobFilters';
import { filtersChanged } from '../services/jobFiltersSlice';

interface JobFiltersState {
  /** False until the remembered filters have been read. */
  isLoaded: boolean;
  filters: JobFilters;
  changeFilters(changes: Partial<JobFilters>): void;
}

export function useJobFilters(): JobFiltersState {
  const dispatch = useAppDispatch();
  const { isLoaded, filters } = useAppSelector((state) => state.jobFilters);
  const changeFilters = useCallback(
    (changes: Partial<JobFilters>) => void dispatch(filtersChanged(changes)),
    [dispatch],
  );
  return { isLoaded, filters, changeFilters };
}
