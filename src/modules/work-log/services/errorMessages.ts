import type { Translator } from '@/lib/i18n';

import { InvalidBackupError, MAX_BACKUP_MEGABYTES } from './backup';
import { formatMonth, formatMonths } from './formatting';
import { MAX_ENTRIES_PER_MONTH, MonthFullError, UnreadableMonthsError } from './monthStorage';

/** Returns the message for an error from saving, deleting or restoring entries. */
export function describeWorkLogError(error: unknown, { t, language }: Translator): string {
  if (error instanceof InvalidBackupError) {
    const { code, ...details } = error.problem;
    return t(`workLog.backup.problems.${code}`, { ...details, max: MAX_BACKUP_MEGABYTES });
  }
  if (error instanceof UnreadableMonthsError) {
    return t('workLog.errors.unreadableMonth', { months: formatMonths(error.months, language) });
  }
  if (error instanceof MonthFullError) {
    const month = formatMonth(error.month, language);
    return t('workLog.errors.monthFull', { month, max: MAX_ENTRIES_PER_MONTH });
  }
  return t('common.apiErrors.storage_failed');
}
