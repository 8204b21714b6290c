import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormTextField, Notice, useConfirm, useDiscardGuard, useToast } from '@/components/ui';
import { useEnterDrawResultMutation } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/navigation';

import { OperatorFormScreen } from '../components/OperatorFormScreen';
import { createResultSchema } from '../services/operatorSchemas';

export function EnterDrawResultScreen({
  navigation,
  route,
}: ScreenProps<'EnterDrawResult'>): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { weekId, lotteryRound } = route.params;
  const [enterDrawResult, mutation] = useEnterDrawResultMutation();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { winningNumbers: '', bonus: '' },
    resolver: zodResolver(createResultSchema(t)),
  });
  const allowLeave = useDiscardGuard(formState.isDirty);

  const settleDraw = handleSubmit(async (lotteryResultInput) => {
    const isConfirmed = await confirm({
      title: t('tickets.resultForm.confirmTitle'),
      message: t('tickets.resultForm.confirmMessage', {
        numbers: lotteryResultInput.winningNumbers.join(', '),
        bonus: lotteryResultInput.bonus,
      }),
      confirmLabel: t('tickets.resultForm.submit'),
    });
    if (!isConfirmed) return;

    const { error } = await enterDrawResult({ weekId, lotteryResultInput });
    if (error) return;
    showToast({ message: t('tickets.manage.settled') });
    allowLeave();
    navigation.goBack();
  });

  return (
    <OperatorFormScreen
      title={t('tickets.resultForm.title')}
      submitLabel={t('tickets.resultForm.submit')}
      mutation={mutation}
      onSubmit={settleDraw}
    >
      <Notice tone="warning" message={t('tickets.resultForm.notice', { round: lotteryRound })} />
      <FormTextField
        control={control}
        name="winningNumbers"
        label={t('tickets.resultForm.numbers')}
        hint={t('tickets.resultForm.numbersHint')}
        keyboardType="numbers-and-punctuation"
      />
      <FormTextField
        control={control}
        name="bonus"
        label={t('tickets.resultForm.bonus')}
        inputMode="numeric"
      />
    </OperatorFormScreen>
  );
}
