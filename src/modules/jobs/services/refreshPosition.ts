import { shallowEqual } from 'react-redux';

import { api } from '@/lib/api';
import type { AppThunk } from '@/lib/redux';

import { buildJobQuery, roundCoordinates } from './jobFilters';
import { filtersChanged } from './jobFiltersSlice';

/**
 * Moves "near me" to the current position. Without a position or without the server, the remembered
 * position stays, because the cached list belongs to it.
 */
export function refreshPosition(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { filters } = getState().jobFilters;
    if (filters.coordinates === null) return;
    const coordinates = await services.location.getCoordinates().then(roundCoordinates, () => null);
    if (coordinates === null || shallowEqual(coordinates, filters.coordinates)) return;

    const { isSuccess } = await dispatch(
      api.endpoints.listJobs.initiate(
        { ...buildJobQuery({ ...filters, coordinates }), limit: 1 },
        { subscribe: false, forceRefetch: true },
      ),
    );
    const isNearMeStillOn = getState().jobFilters.filters.coordinates !== null;
    if (isSuccess && isNearMeStillOn) dispatch(filtersChanged({ coordinates }));
  };
}
