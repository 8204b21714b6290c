import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button, ChipGroup, FormTextField, Sheet, useConfirmDiscard } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { formatInteger, formatWon, parseWon } from '@/lib/money';

import type { SaveAlertPrefs } from '../hooks/useAlertPrefs';
import { createMinAmountFormSchema } from '../services/formSchemas';

const SUGGESTED_AMOUNTS_WON = [10_000, 30_000, 50_000];

interface MinAmountSheetProps {
  minAmountWon: number | null;
  onSave: SaveAlertPrefs;
  onClose(): void;
}

function toFieldText(amountWon: number | null): string {
  return amountWon === null ? '' : formatInteger(amountWon);
}

export function MinAmountSheet({ minAmountWon, onSave, onClose }: MinAmountSheetProps): ReactNode {
  const translator = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const { t, language } = translator;
  const { control, formState, handleSubmit, setError, setValue } = useForm({
    resolver: zodResolver(createMinAmountFormSchema(translator)),
    defaultValues: { minAmountWon: toFieldText(minAmountWon) },
  });
  const { isDirty, isSubmitting } = formState;
  const amountText = useWatch({ control, name: 'minAmountWon' });

  const submitAmount = handleSubmit(async (changes) => {
    const refusalMessage = await onSave(changes);
    if (refusalMessage === null) onClose();
    else setError('minAmountWon', { message: refusalMessage });
  });

  async function confirmClose(): Promise<void> {
    if (!isDirty || isSubmitting || (await confirmDiscard())) onClose();
  }

  function selectAmount(amountWon: number): void {
    setValue('minAmountWon', toFieldText(amountWon), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Sheet
      visible
      title={t('notifications.settings.minAmount')}
      onClose={confirmClose}
      footer={<Button label={t('common.save')} loading={isSubmitting} onPress={submitAmount} />}
    >
      <FormTextField
        control={control}
        name="minAmountWon"
        label={t('notifications.amount')}
        hint={t('notifications.settings.minAmountHint')}
        placeholder={t('notifications.settings.anyAmount')}
        suffix={t('notifications.won')}
        inputMode="numeric"
        returnKeyType="done"
        onSubmitEditing={submitAmount}
      />
      <ChipGroup
        options={SUGGESTED_AMOUNTS_WON.map((value) => ({
          value,
          label: formatWon(value, language),
        }))}
        value={parseWon(amountText)}
        onChange={selectAmount}
      />
    </Sheet>
  );
}
