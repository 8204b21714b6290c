import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { BackHandler } from 'react-native';
import { z } from 'zod';

import { Button, Checkbox, Notice, Screen } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/navigation';

import { CredentialsCard } from '../components/CredentialsCard';
import { useSignInFlow } from '../components/SignInProvider';
import { StepHeading } from '../components/StepHeading';

export function SaveRecoveryCodeScreen({ navigation }: ScreenProps<'SaveRecoveryCode'>): ReactNode {
  const { t } = useTranslation();
  const { finishSignIn } = useSignInFlow();
  const { control, handleSubmit } = useForm({
    defaultValues: { isSaved: false },
    resolver: zodResolver(
      z.object({ isSaved: z.boolean().refine(Boolean, t('auth.recoveryCode.savedError')) }),
    ),
  });
  const submit = handleSubmit(finishSignIn);

  // The account exists by now, so going back means going on, with the same confirmation.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      void submit();
      return true;
    });
    return () => subscription.remove();
  }, [submit]);

  const footer = (
    <>
      <Controller
        control={control}
        name="isSaved"
        render={({ field, fieldState }) => (
          <Checkbox
            label={t('auth.recoveryCode.saved')}
            checked={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
            testID="recovery-code-saved"
          />
        )}
      />
      <Button
        size="large"
        label={t('auth.recoveryCode.start')}
        onPress={submit}
        testID="recovery-code-start"
      />
    </>
  );

  return (
    <Screen scrollable footer={footer}>
      <StepHeading title={t('auth.recoveryCode.title')} message={t('auth.recoveryCode.message')} />
      <CredentialsCard />
      <Notice tone="warning" message={t('auth.recoveryCode.warning')} />
    </Screen>
  );
}
