import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { ChipGroup, FormTextField, SegmentedControl } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { useValidDraft, type EntryForm } from '../../hooks/useEntryForm';
import { computePayText, PAY_MODES } from '../../services/entryFormValues';
import { MinimumWageNotice } from '../MinimumWageNotice';
import { WonField } from './WonField';

const MAN_DAY_OPTIONS = ['0.5', '1', '1.5', '2'].map((value) => ({ value, label: value }));

/** Man-days × day rate fills in the pay, which stays editable for allowances and fees. */
function fillPay(form: EntryForm): void {
  const shouldValidate = form.getFieldState('pay').invalid;
  form.setValue('pay', computePayText(form.getValues()), { shouldDirty: true, shouldValidate });
}

/** Without a day rate, man-days are only a count, and the typed pay stays. */
function fillPayIfRateIsSet(form: EntryForm): void {
  if (form.getValues('dayRate').trim() !== '') {
    fillPay(form);
  }
}

export function PayFields({ form }: { form: EntryForm }): ReactNode {
  const { t } = useTranslation();
  const { field: payMode } = useController({ control: form.control, name: 'payMode' });
  const draft = useValidDraft(form.control);

  function selectPayMode(value: typeof payMode.value): void {
    payMode.onChange(value);
    if (value === 'manDays' && payMode.value !== 'manDays') {
      fillPayIfRateIsSet(form);
    }
  }

  return (
    <>
      <SegmentedControl
        label={t('workLog.form.payMode')}
        options={PAY_MODES.map((value) => ({ value, label: t(`workLog.form.payModes.${value}`) }))}
        value={payMode.value}
        onChange={selectPayMode}
      />
      {payMode.value === 'manDays' && <ManDayFields form={form} />}
      <WonField form={form} name="pay" />
      {draft && <MinimumWageNotice entries={[draft]} />}
    </>
  );
}

function ManDayFields({ form }: { form: EntryForm }): ReactNode {
  const { t } = useTranslation();
  const manDays = useWatch({ control: form.control, name: 'manDays' });

  function selectManDays(value: string): void {
    form.setValue('manDays', value, { shouldDirty: true, shouldValidate: true });
    fillPayIfRateIsSet(form);
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="manDays"
        label={t('workLog.form.manDays')}
        inputMode="decimal"
        selectTextOnFocus
        onChangeText={() => fillPayIfRateIsSet(form)}
      />
      <ChipGroup
        label={t('workLog.form.commonManDays')}
        options={MAN_DAY_OPTIONS}
        value={manDays}
        onChange={selectManDays}
      />
      <WonField form={form} name="dayRate" onAmountChange={() => fillPay(form)} />
    </>
  );
}
