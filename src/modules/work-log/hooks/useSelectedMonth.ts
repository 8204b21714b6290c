import { useAppSelector } from '@/lib/redux';
import { useKoreaDate } from '@/lib/useKoreaDate';

import { getMonthOfDate } from '../services/months';

/** Returns the month (YYYY-MM) that the calendar, the statistics and the statement show. */
export function useSelectedMonth(): string {
  const today = useKoreaDate();
  return useAppSelector((state) => state.workLog.selectedMonth) ?? getMonthOfDate(today);
}
