import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormTextField, Notice, useDiscardGuard } from '@/components/ui';
import { getRefusedFields, useSetDrawPrizeMutation } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/navigation';

import { OperatorFormScreen } from '../components/OperatorFormScreen';
import { createPrizeSchema } from '../services/operatorSchemas';

export function EditDrawPrizeScreen({
  navigation,
  route,
}: ScreenProps<'EditDrawPrize'>): ReactNode {
  const { t, describeError } = useTranslation();
  const { weekId, prize, prizeCount } = route.params;
  const [setDrawPrize, mutation] = useSetDrawPrizeMutation();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { prize, prizeCount: String(prizeCount) },
    resolver: zodResolver(createPrizeSchema(t)),
  });
  const allowLeave = useDiscardGuard(formState.isDirty);

  const savePrize = handleSubmit(async (drawPrizeInput) => {
    const { error } = await setDrawPrize({ weekId, drawPrizeInput });
    if (!error) {
      allowLeave();
      navigation.goBack();
    } else if (isPrizeRefused(error)) {
      setError('prize', { message: describeError(error) });
    }
  });

  return (
    <OperatorFormScreen
      title={t('tickets.prizeForm.title')}
      submitLabel={t('common.save')}
      mutation={isPrizeRefused(mutation.error) ? { isLoading: false } : mutation}
      onSubmit={savePrize}
    >
      <Notice message={t('tickets.prizeForm.carryOver')} />
      <FormTextField
        control={control}
        name="prize"
        label={t('tickets.prizeForm.name')}
        hint={t('tickets.prizeForm.nameHint')}
      />
      <FormTextField
        control={control}
        name="prizeCount"
        label={t('tickets.prizeForm.count')}
        inputMode="numeric"
      />
    </OperatorFormScreen>
  );
}

function isPrizeRefused(error: unknown): boolean {
  return getRefusedFields(error, ['prize']).length > 0;
}
