import type { ReactNode } from 'react';

import { Button, DetailScreen, Notice } from '@/components/ui';
import { useIsOnline } from '@/lib/app-status';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/navigation';
import { useAppDispatch } from '@/lib/redux';

import { NicknameField } from '../components/NicknameField';
import { closeAuthScreens } from '../components/SignInProvider';
import { StepHeading } from '../components/StepHeading';
import { useNicknameForm } from '../hooks/useNicknameForm';
import { registerMember } from '../services/registerMember';

export function ChooseNicknameScreen({ route }: ScreenProps<'ChooseNickname'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { control, isSubmitting, submit } = useNicknameForm(async (nickname) => {
    await dispatch(registerMember({ ...route.params, nickname, termsAccepted: true }));
    closeAuthScreens('SaveRecoveryCode');
  });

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
      <NicknameField control={control} />
      {!isOnline && <Notice tone="warning" message={t('auth.needsConnection')} />}
    </DetailScreen>
  );
}
