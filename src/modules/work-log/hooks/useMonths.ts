import { useCallback, useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { useAppDispatch, useAppSelector } from '@/lib/redux';

import { listMonthsThrough } from '../services/months';
import { mergeMonths, type MergedMonths } from '../services/monthStorage';
import { loadMonths } from '../services/workLogSlice';

export interface MonthsState extends MergedMonths {
  isLoading: boolean;
  reload(): void;
}

/** Loads the `monthCount` months that end with `lastMonth`, and no others. */
export function useMonths(lastMonth: string, monthCount: number = 1): MonthsState {
  const dispatch = useAppDispatch();
  const months = useMemo(() => listMonthsThrough(lastMonth, monthCount), [lastMonth, monthCount]);
  const results = useAppSelector(
    ({ workLog }) =>
      Object.fromEntries(
        months
          .filter((month) => month in workLog.months)
          .map((month) => [month, workLog.months[month] ?? null]),
      ),
    shallowEqual,
  );
  const reload = useCallback(() => {
    void dispatch(loadMonths(months));
  }, [dispatch, months]);

  useEffect(reload, [reload]);

  const mergedMonths = useMemo(() => mergeMonths(results), [results]);
  return { ...mergedMonths, isLoading: Object.keys(results).length < monthCount, reload };
}
