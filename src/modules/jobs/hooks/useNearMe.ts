import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { useToast } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { type AppThunk, useAppDispatch } from '@/lib/redux';
import { type LocationPermission, usePlatform } from '@/platform';

import { roundCoordinates } from '../services/jobFilters';
import { filtersChanged } from '../services/jobFiltersSlice';

interface NearMe {
  /** Undefined until the system has answered. */
  permission: LocationPermission | undefined;
  isLocating: boolean;
  /** Asks for permission if necessary, and then filters by the current position. */
  enableNearMe(): Promise<void>;
}

/** Updates a remembered position, or forgets it if `permission` has been withdrawn. */
function refreshCoordinates(permission: LocationPermission): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const isNearMeOn = (): boolean => getState().jobFilters.filters.coordinates !== null;
    if (!isNearMeOn()) return;
    if (permission !== 'granted') {
      dispatch(filtersChanged({ coordinates: null }));
      return;
    }
    // Without a fix the remembered position stays, and with it the cached list.
    const coordinates = await services.location.getCoordinates().catch(() => null);
    if (coordinates && isNearMeOn()) {
      dispatch(filtersChanged({ coordinates: roundCoordinates(coordinates) }));
    }
  };
}

export function useNearMe(): NearMe {
  const { t } = useTranslation();
  const { location } = usePlatform();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [permission, setPermission] = useState<LocationPermission>();
  const [isLocating, setIsLocating] = useState(false);

  useFocusEffect(
    useCallback(() => {
      async function refreshLocation(): Promise<void> {
        const currentPermission = await location.getPermission();
        setPermission(currentPermission);
        await dispatch(refreshCoordinates(currentPermission));
      }

      void refreshLocation();
      const subscription = AppState.addEventListener('change', (status) => {
        if (status === 'active') void refreshLocation();
      });
      return () => subscription.remove();
    }, [dispatch, location]),
  );

  async function enableNearMe(): Promise<void> {
    setIsLocating(true);
    try {
      const requestedPermission = await location.requestPermission();
      setPermission(requestedPermission);
      if (requestedPermission === 'granted') {
        const coordinates = roundCoordinates(await location.getCoordinates());
        dispatch(filtersChanged({ coordinates, regionCode: null }));
      } else {
        showToast({ message: t('jobs.location.denied') });
      }
    } catch {
      showToast({ message: t('jobs.location.unavailable') });
    } finally {
      setIsLocating(false);
    }
  }

  return { permission, isLocating, enableNearMe };
}
