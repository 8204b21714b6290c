import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Card, FormTextField, Stat, useDiscardGuard, useToast } from '@/components/ui';
import { useAddVouchersMutation } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/navigation';

import { OperatorFormScreen } from '../components/OperatorFormScreen';
import { createVoucherSchema, splitVoucherCodes } from '../services/operatorSchemas';

export function AddVouchersScreen({ navigation, route }: ScreenProps<'AddVouchers'>): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { prize } = route.params;
  const [addVouchers, mutation] = useAddVouchersMutation();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { codes: '' },
    resolver: zodResolver(createVoucherSchema(t)),
  });
  const codeCount = splitVoucherCodes(useWatch({ control, name: 'codes' })).length;
  const allowLeave = useDiscardGuard(formState.isDirty);

  const saveCodes = handleSubmit(async ({ codes }) => {
    const { data } = await addVouchers({ voucherInput: { prize, codes } });
    if (!data) return;
    const { addedCount, duplicateCount } = data;
    const messageKey =
      duplicateCount > 0 ? 'tickets.stock.addedWithDuplicates' : 'tickets.stock.added';
    showToast({ message: t(messageKey, { count: addedCount, duplicateCount }) });
    allowLeave();
    navigation.goBack();
  });

  return (
    <OperatorFormScreen
      title={t('tickets.stock.add')}
      submitLabel={t('common.save')}
      mutation={mutation}
      onSubmit={saveCodes}
    >
      <Card>
        <Stat label={t('tickets.detail.prize')} value={prize} />
      </Card>
      <FormTextField
        control={control}
        name="codes"
        label={t('tickets.stock.codes')}
        hint={t('tickets.stock.codesHint')}
        counter={t('tickets.stock.codeCount', { count: codeCount })}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
      />
    </OperatorFormScreen>
  );
}
