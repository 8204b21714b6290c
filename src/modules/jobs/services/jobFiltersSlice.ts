import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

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

const jobFiltersSlice = createSlice({
  name: 'jobFilters',
  initialState: { isLoaded: false, filters: DEFAULT_JOB_FILTERS },
  reducers: {
    filtersLoaded: (_state, action: PayloadAction<JobFilters>) => ({
      isLoaded: true,
      filters: action.payload,
    }),
    filtersChanged(state, action: PayloadAction<Partial<JobFilters>>) {
      Object.assign(state.filters, action.payload);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(accountDeleted, (state) => {
      state.filters = DEFAULT_JOB_FILTERS;
    }),
});

export const jobsReducers = { jobFilters: jobFiltersSlice.reducer };
export const { filtersChanged } = jobFiltersSlice.actions;

/** Returns the stored filters, without the position if its permission has been withdrawn. */
async function readFilters(location: LocationService): Promise<JobFilters> {
  const filters = (await storedFilters.read().catch(() => null)) ?? DEFAULT_JOB_FILTERS;
  const canUsePosition = filters.coordinates && (await location.getPermission()) === 'granted';
  return canUsePosition ? filters : { ...filters, coordinates: null };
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
    matcher: isAnyOf(filtersChanged, accountDeleted),
    effect: (_action, { getState }) =>
      storedFilters.write(getState().jobFilters.filters).catch(() => undefined),
  });
}
