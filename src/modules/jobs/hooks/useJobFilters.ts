import { useAppDispatch, useAppSelector } from '@/lib/redux';

import type { JobFilters } from '../services/jobFilters';
import { filtersChanged, filtersCleared, type JobFiltersState } from '../services/jobFiltersSlice';

interface JobFilterControls extends JobFiltersState {
  changeFilters(changes: Partial<JobFilters>): void;
  clearFilters(): void;
}

export function useJobFilters(): JobFilterControls {
  const dispatch = useAppDispatch();
  return {
    ...useAppSelector((state) => state.jobFilters),
    changeFilters: (changes) => void dispatch(filtersChanged(changes)),
    clearFilters: () => void dispatch(filtersCleared()),
  };
}
