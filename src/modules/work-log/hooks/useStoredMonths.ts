import { useCallback, useEffect, useMemo, useState } from 'react';

import { useAppDispatch, useAppSelector } from '@/lib/redux';

import { mergeMonths } from '../services/monthStorage';
import { loadStoredMonths } from '../services/workLogSlice';
import type { MonthsState } from './useMonths';

export interface StoredMonthsState extends MonthsState {
  /** The storage keys could not be listed. */
  hasFailed: boolean;
}

/** Loads the newest `monthCount` stored months, and returns every month that is in the store. */
export function useStoredMonths(monthCount: number = Infinity): StoredMonthsState {
  const dispatch = useAppDispatch();
  const results = useAppSelector((state) => state.workLog.months);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const reload = useCallback(() => {
    dispatch(loadStoredMonths(monthCount)).then(
      () => setStatus('loaded'),
      () => setStatus('failed'),
    );
  }, [dispatch, monthCount]);

  useEffect(reload, [reload]);

  const mergedMonths = useMemo(() => mergeMonths(results), [results]);
  return {
    ...mergedMonths,
    isLoading: status === 'loading',
    hasFailed: status === 'failed',
    reload,
  };
}
