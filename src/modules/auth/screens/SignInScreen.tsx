import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, DetailScreen, FormTextField, Notice } from '@/components/ui';
import { type LoginInput, useLoginMemberMutation } from '@/lib/api';
import { useIsOnline } from '@/lib/app-status';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/navigation';
import { useAppDispatch, useAppSelector } from '@/lib/redux';
import { selectRefusedSession, startSession } from '@/lib/session';
import { useSingleFlight } from '@/lib/useSingleFlight';

import { useSignInFlow } from '../components/SignInProvider';
import { StepHeading } from '../components/StepHeading';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t, describeError } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const refusedSession = useAppSelector(selectRefusedSession);
  const { finishSignIn } = useSignInFlow();
  const [loginMember] = useLoginMemberMutation();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    defaultValues: {
      nickname: refusedSession?.member.nickname ?? '',
      recoveryCode: refusedSession?.recoveryCode ?? '',
    },
    resolver: zodResolver(
      z.object({
        nickname: z.string().trim().min(1, t('auth.signIn.nicknameError')),
        recoveryCode: z.string().trim().min(1, t('auth.signIn.recoveryCodeError')),
      }),
    ),
  });

  async function signIn(loginInput: LoginInput): Promise<void> {
    try {
      await dispatch(startSession(await loginMember({ loginInput }).unwrap()));
      finishSignIn();
    } catch (error) {
      setError('recoveryCode', { message: describeError(error) });
    }
  }

  const submit = useSingleFlight(handleSubmit(signIn));

  return (
    <DetailScreen
      title={t('auth.signIn.action')}
      scrollable
      footer={
        <Button
          size="large"
          label={t('auth.signIn.action')}
          loading={formState.isSubmitting}
          onPress={submit}
          testID="sign-in-submit"
        />
      }
    >
      <StepHeading title={t('auth.signIn.title')} message={t('auth.signIn.message')} />
      <FormTextField
        control={control}
        name="nickname"
        label={t('auth.nickname.label')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('recoveryCode')}
        testID="sign-in-nickname"
      />
      <FormTextField
        control={control}
        name="recoveryCode"
        label={t('auth.recoveryCode.label')}
        hint={t('auth.signIn.recoveryCodeHint')}
        placeholder="XXXX-XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        testID="sign-in-recovery-code"
      />
      {!isOnline && <Notice tone="warning" message={t('auth.needsConnection')} />}
      {refusedSession && (
        <Button
          variant="text"
          label={t('auth.signUp')}
          onPress={() => navigation.navigate('AgeGate')}
        />
      )}
    </DetailScreen>
  );
}
