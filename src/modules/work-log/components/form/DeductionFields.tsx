import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { AppText, ChipGroup, Divider, Field } from '@/components/ui';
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
  const date = useWatch({ control, name: 'date' });
  const rates = getPayRates(date);
  const draft = useValidDraft(control);
  const sameDateEntries = useOtherSiteEntries(control, entryId).filter(
    (entry) => entry.date === date,
  );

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
          {sameDateEntries.length > 0 && (
            <AppText variant="label">
              {t('workLog.netPay.dateTotal', { count: sameDateEntries.length + 1 })}
            </AppText>
          )}
          <NetPayBreakdown entries={[draft, ...sameDateEntries]} />
        </>
      )}
    </>
  );
}
