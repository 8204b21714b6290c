import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useToast } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useAppDispatch } from '@/lib/redux';
import { type LocationPermission, usePlatform } from '@/platform';

import { roundCoordinates } from '../services/jobFilters';
import { filtersChanged } from '../services/jobFiltersSlice';
import { refreshPosition } from '../services/refreshPosition';

// A new position reloads the list from its top, which should not follow every look at a job.
const POSITION_REFRESH_INTERVAL_MS = 10 * 60_000;

interface NearMe {
  /** Undefined until the system has answered. */
  permission: LocationPermission | undefined;
  isLocating: boolean;
  /** Asks for permission if necessary, and then filters by the current position. */
  enableNearMe(): Promise<void>;
}

export function useNearMe(): NearMe {
  const { t } = useTranslation();
  const { location } = usePlatform();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [permission, setPermission] = useState<LocationPermission>();
  const [isLocating, setIsLocating] = useState(false);
  const positionRefreshedAt = useRef(0);

  useFocusEffect(
    useCallback(() => {
      async function refreshLocation(): Promise<void> {
        const currentPermission = await location.getPermission();
        setPermission(currentPermission);
        if (currentPermission !== 'granted') {
          dispatch(filtersChanged({ coordinates: null }));
        } else if (Date.now() - positionRefreshedAt.current >= POSITION_REFRESH_INTERVAL_MS) {
          positionRefreshedAt.current = Date.now();
          await dispatch(refreshPosition());
        }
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
        positionRefreshedAt.current = Date.now();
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
