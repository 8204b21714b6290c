import type { ReactNode } from 'react';

import { Notice } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import type { MonthsState } from '../hooks/useMonths';
import { formatMonths } from '../services/formatting';

/** Names the months that a multi-month figure leaves out, if any. */
export function UnreadableMonthsNotice({ state }: { state: MonthsState }): ReactNode {
  const { t, language } = useTranslation();

  if (state.unreadableMonths.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="error"
      message={t('workLog.month.unreadableMonths', {
        months: formatMonths(state.unreadableMonths, language),
      })}
      action={{ label: t('common.retry'), onPress: state.reload }}
    />
  );
}
