import type { ReactNode } from 'react';
import { Controller, useController, useWatch } from 'react-hook-form';

import { DateTimeField } from '@/components/DateTimeField';
import { FormTextField, SegmentedControl } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import type { EntryFormControl } from '../../hooks/useEntryForm';
import { TIME_MODES } from '../../services/entryFormValues';
import { formatDuration } from '../../services/formatting';
import { parseBreakMinutes, parseHoursAsMinutes } from '../../services/numberInput';
import { computeWorkedMinutes, isOvernightShift, MINUTES_PER_HOUR } from '../../services/shift';
import { FieldPair } from './FieldPair';

interface TimeFieldsProps {
  control: EntryFormControl;
}

export function TimeFields({ control }: TimeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { field: timeMode } = useController({ control, name: 'timeMode' });

  return (
    <>
      <SegmentedControl
        label={t('workLog.form.timeMode')}
        options={TIME_MODES.map((value) => ({
          value,
          label: t(`workLog.form.timeModes.${value}`),
        }))}
        value={timeMode.value}
        onChange={timeMode.onChange}
      />
      {timeMode.value === 'hours' ? (
        <HoursField control={control} />
      ) : (
        <ShiftFields control={control} />
      )}
    </>
  );
}

function HoursField({ control }: TimeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const minutes = parseHoursAsMinutes(useWatch({ control, name: 'hours' })) ?? 0;
  // Shows that 8.3 is 8 h 18 min and not 8 h 30 min.
  const hasFraction = minutes % MINUTES_PER_HOUR > 0;
  const summary = t('workLog.form.shiftSummary', { duration: formatDuration(minutes, t) });

  return (
    <FormTextField
      control={control}
      name="hours"
      label={t('workLog.form.hours')}
      placeholder={t('workLog.form.hoursPlaceholder')}
      suffix={t('workLog.form.hoursSuffix')}
      hint={hasFraction ? summary : undefined}
      inputMode="decimal"
    />
  );
}

function ShiftFields({ control }: TimeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [startTime, endTime, breakText] = useWatch({
    control,
    name: ['startTime', 'endTime', 'breakMinutes'],
  });
  const shift = { startTime, endTime, breakMinutes: parseBreakMinutes(breakText) ?? 0 };
  const workedMinutes = computeWorkedMinutes(shift);
  const summary = t(
    isOvernightShift(shift) ? 'workLog.form.overnightSummary' : 'workLog.form.shiftSummary',
    { duration: formatDuration(workedMinutes, t) },
  );

  function renderTimeField(name: 'startTime' | 'endTime'): ReactNode {
    return (
      <Controller
        control={control}
        name={name}
        rules={{ deps: ['endTime', 'breakMinutes'] }}
        render={({ field, fieldState }) => (
          <DateTimeField
            mode="time"
            label={t(`workLog.form.${name}`)}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
            testID={`work-log-form-${name}`}
          />
        )}
      />
    );
  }

  return (
    <>
      <FieldPair first={renderTimeField('startTime')} second={renderTimeField('endTime')} />
      <FormTextField
        control={control}
        name="breakMinutes"
        label={t('workLog.form.breakMinutes')}
        suffix={t('workLog.form.minutesSuffix')}
        hint={workedMinutes > 0 ? summary : undefined}
        inputMode="numeric"
      />
    </>
  );
}
