import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { Button, DetailScreen, Notice, useDiscardGuard } from '@/components/ui';
import { api } from '@/lib/api';
import { useIsOnline } from '@/lib/app-status';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/navigation';
import { useMember } from '@/lib/session';
import { CredentialsCard, MemberOnly, NicknameField, useNicknameForm } from '@/modules/auth';

export function ChangeNicknameScreen({ navigation }: ScreenProps<'ChangeNickname'>): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const isOnline = useIsOnline();
  const [updateMe, { isSuccess }] = api.endpoints.updateMe.useMutation();
  const { control, isSubmitting, submit } = useNicknameForm(async (nickname) => {
    await updateMe({ nicknameInput: { nickname } }).unwrap();
  }, member?.nickname);
  const { isDirty } = useFormState({ control });
  useDiscardGuard(isDirty && !isSuccess);

  if (isSuccess) {
    return (
      <DetailScreen
        title={t('settings.nickname.title')}
        scrollable
        footer={
          <Button size="large" label={t('settings.nickname.done')} onPress={navigation.goBack} />
        }
      >
        <Notice
          tone="success"
          title={t('settings.nickname.changedTitle')}
          message={t('settings.nickname.changedMessage')}
        />
        <CredentialsCard />
      </DetailScreen>
    );
  }

  const saveButton = (
    <Button
      size="large"
      label={t('common.save')}
      loading={isSubmitting}
      disabled={!isDirty || !isOnline}
      onPress={submit}
      testID="nickname-submit"
    />
  );
  return (
    <DetailScreen title={t('settings.nickname.title')} scrollable footer={member && saveButton}>
      <MemberOnly>
        <NicknameField control={control} />
        <Notice message={t('settings.nickname.explanation')} />
        {!isOnline && <Notice tone="warning" message={t('auth.needsConnection')} />}
      </MemberOnly>
    </DetailScreen>
  );
}
