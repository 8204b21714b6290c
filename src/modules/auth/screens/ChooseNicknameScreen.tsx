import { type ReactNode, useEffect, useState } from 'react';

import { Button, DetailScreen, Notice } from '@/components/ui';
import { useIsOnline } from '@/lib/app-status';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/navigation';
import { useAppDispatch } from '@/lib/redux';

import { NicknameField } from '../components/NicknameField';
import { StepHeading } from '../components/StepHeading';
import { useNicknameForm } from '../hooks/useNicknameForm';
import { closeAuthScreens } from '../services/closeAuthScreens';
import { getRegistrationKey, registerMember } from '../services/registerMember';

export function ChooseNicknameScreen({ route }: ScreenProps<'ChooseNickname'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { control, isSubmitting, submit } = useNicknameForm(async (nickname) => {
    await dispatch(registerMember({ ...route.params, nickname, termsAccepted: true }));
    closeAuthScreens('SaveRecoveryCode');
  });

  const [registrationKey, setRegistrationKey] = useState<string>();
  useEffect(() => {
    // Submitting reports a storage failure.
    dispatch(getRegistrationKey()).then(setRegistrationKey, () => undefined);
  }, [dispatch]);

  return (
    <DetailScreen
      title={t('auth.signUp')}
      scrollable
      footer={
        <Button
          size="large"
          label={t('auth.nickname.submit')}
          loading={isSubmitting}
          onPress={submit}
          testID="nickname-submit"
        />
      }
    >
      <StepHeading title={t('auth.nickname.title')} message={t('auth.nickname.message')} />
      <NicknameField control={control} registrationKey={registrationKey} />
      {!isOnline && <Notice tone="warning" message={t('auth.needsConnection')} />}
    </DetailScreen>
  );
}
