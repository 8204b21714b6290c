import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { appStarted } from '@/lib/app-status';
import type { StartListening } from '@/lib/redux';
import { accountDeleted } from '@/lib/session';
import { createStoredValue } from '@/lib/storage';
import type { LocationService } from '@/platform';

import { DEFAULT_JOB_FILTERS, type JobFilters, jobFiltersSchema } from './jobFilters';

const storedFilters = createStoredValue({
  key: 'jobFilters',
  version: 1,
  schema: jobFiltersSchema,
});

export interface JobFiltersState {
  /** False until the remembered filters have been read. */
  isLoaded: boolean;
  filters: JobFilters;
  /** Changes when the filters are cleared, so that the keyword field can drop its text. */
  clearCount: number;
}

const initialState: JobFiltersState = {
  isLoaded: false,
  filters: DEFAULT_JOB_FILTERS,
  clearCount: 0,
};

function clearFilters(state: JobFiltersState): void {
  state.filters = DEFAULT_JOB_FILTERS;
  state.clearCount += 1;
}

const jobFiltersSlice = createSlice({
  name: 'jobFilters',
  initialState,
  reducers: {
    filtersLoaded(state, action: PayloadAction<JobFilters>) {
      state.isLoaded = true;
      state.filters = action.payload;
    },
    filtersChanged(state, action: PayloadAction<Partial<JobFilters>>) {
      Object.assign(state.filters, action.payload);
    },
    filtersCleared: clearFilters,
  },
  extraReducers: (builder) => builder.addCase(accountDeleted, clearFilters),
});

export const jobsReducers = { jobFilters: jobFiltersSlice.reducer };
export const { filtersChanged, filtersCleared } = jobFiltersSlice.actions;

/** Returns the stored filters, without the position if its permission has been withdrawn. */
async function readFilters(location: LocationService): Promise<JobFilters> {
  const filters = (await storedFilters.read().catch(() => null)) ?? DEFAULT_JOB_FILTERS;
  if (filters.coordinates === null) return filters;
  const isPermitted = (await location.getPermission()) === 'granted';
  return isPermitted ? filters : { ...filters, coordinates: null };
}

/** Filters are a convenience: unreadable ones are replaced, and a failed write is not reported. */
export function startJobsListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appStarted,
    async effect(_action, { dispatch, extra }) {
      dispatch(jobFiltersSlice.actions.filtersLoaded(await readFilters(extra.services.location)));
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      state.jobFilters.filters !== previousState.jobFilters.filters,
    effect: (_action, { getState }) =>
      storedFilters.write(getState().jobFilters.filters).catch(() => undefined),
  });
}
