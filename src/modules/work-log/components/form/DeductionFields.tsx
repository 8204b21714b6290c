import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { ChipGroup, Divider, Field } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { useValidDraft, type EntryFormControl } from '../../hooks/useEntryForm';
import { useOtherSiteEntries } from '../../hooks/useOtherSiteEntries';
import {
  DEDUCTION_TYPES,
  getBusinessIncomePercent,
  type DeductionType,
} from '../../services/estimateNetPay';
import { getPayRates } from '../../services/payRates';
import { NetPayBreakdown } from '../NetPayBreakdown';

interface DeductionFieldsProps {
  control: EntryFormControl;
  entryId: string;
}

export function DeductionFields({ control, entryId }: DeductionFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'deductionType' });
  const rates = getPayRates(useWatch({ control, name: 'date' }));
  const draft = useValidDraft(control);
  const otherEntries = useOtherSiteEntries(control, entryId);

  function getLabel(deductionType: DeductionType): string {
    const name = t(`workLog.deductionTypes.${deductionType}`);
    return deductionType === 'businessIncome' && rates
      ? `${name} ${getBusinessIncomePercent(rates)}%`
      : name;
  }

  return (
    <>
      <Field
        label={t('workLog.form.deductionType')}
        hint={field.value === 'none' ? undefined : t(`workLog.netPay.${field.value}Hint`)}
      >
        <ChipGroup
          label={t('workLog.form.deductionType')}
          options={DEDUCTION_TYPES.map((value) => ({ value, label: getLabel(value) }))}
          value={field.value}
          onChange={field.onChange}
        />
      </Field>
      {draft && draft.deductionType !== 'none' && (
        <>
          <Divider />
          <NetPayBreakdown
            entries={[draft, ...otherEntries.filter((entry) => entry.date === draft.date)]}
          />
        </>
      )}
    </>
  );
}
