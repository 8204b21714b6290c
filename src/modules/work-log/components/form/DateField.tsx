import { useEffect, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { DateTimeField } from '@/components/DateTimeField';
import { useTranslation } from '@/lib/i18n';

import type { EntryFormControl } from '../../hooks/useEntryForm';
import { useInferredDate } from '../../hooks/useInferredDate';

interface DateFieldProps {
  control: EntryFormControl;
  entryId: string;
  /** Without an initial date, the date is inferred until the worker picks one. */
  hasInitialDate: boolean;
}

export function DateField({ control, entryId, hasInitialDate }: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const {
    field: { value: date, onChange: setDate },
    fieldState,
  } = useController({ control, name: 'date' });
  const [isInferred, setIsInferred] = useState(!hasInitialDate);
  const { date: inferredDate, isYesterday } = useInferredDate(control, entryId);

  useEffect(() => {
    if (isInferred && date !== inferredDate) {
      setDate(inferredDate);
    }
  }, [isInferred, date, inferredDate, setDate]);

  function pickDate(pickedDate: string): void {
    setIsInferred(false);
    setDate(pickedDate);
  }

  return (
    <DateTimeField
      mode="date"
      label={t('workLog.form.date')}
      value={date}
      onChange={pickDate}
      hint={isInferred && isYesterday ? t('workLog.form.startedYesterday') : undefined}
      error={fieldState.error?.message}
      testID="work-log-form-date"
    />
  );
}
