import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button, Card, DetailScreen, Field, Notice } from '@/components/ui';
import { useIsOnline } from '@/lib/app-status';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/navigation';
import { useMember } from '@/lib/session';
import { MemberOnly } from '@/modules/auth';
import { useHasUnclaimedPrize } from '@/modules/tickets';

import { DeletionChoiceField } from '../components/DeletionChoiceField';
import { TextSection } from '../components/TextSection';
import {
  deletionChoicesSchema,
  useAccountDeletion,
  type DeletionChoices,
} from '../hooks/useAccountDeletion';
import { useDeviceData } from '../hooks/useDeviceData';

const ERASED_DATA = ['account', 'activity', 'fortune'] as const;

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactNode {
  const { t, describeError } = useTranslation();
  const member = useMember();
  const isOnline = useIsOnline();
  const hasUnclaimedPrize = useHasUnclaimedPrize();
  const { workEntryCount, unsentCount } = useDeviceData();
  const { deleteAccount, error, hasUnansweredRequest } = useAccountDeletion();
  const { control, formState, handleSubmit } = useForm<DeletionChoices>({
    defaultValues: { posts: 'keep', workLog: 'keep' },
    resolver: zodResolver(deletionChoicesSchema),
  });
  const hasWorkLog = workEntryCount !== 'loading' && workEntryCount !== 0;

  const footer = (
    <Field
      hint={isOnline ? undefined : t('auth.needsConnection')}
      error={error ? describeError(error) : undefined}
    >
      <Button
        size="large"
        variant="danger"
        label={t('settings.deletion.submit')}
        loading={formState.isSubmitting}
        disabled={!isOnline}
        onPress={handleSubmit(deleteAccount)}
        testID="delete-account-submit"
      />
    </Field>
  );

  return (
    <DetailScreen title={t('settings.deletion.title')} scrollable footer={member && footer}>
      {!member && hasUnansweredRequest && (
        <Notice
          message={t('settings.deletion.unconfirmed')}
          action={{
            label: t('settings.privacy.title'),
            onPress: () => navigation.replace('Privacy'),
          }}
        />
      )}
      <MemberOnly>
        {hasUnclaimedPrize && (
          <Notice
            tone="warning"
            message={t('settings.deletion.unclaimedPrize')}
            action={{
              label: t('settings.deletion.openTickets'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Tickets' }),
            }}
          />
        )}
        {unsentCount > 0 && (
          <Notice tone="warning" message={t('settings.deletion.unsent', { count: unsentCount })} />
        )}
        <TextSection
          heading={t('settings.deletion.erased.title')}
          paragraphs={ERASED_DATA.map((kind) => t(`settings.deletion.erased.${kind}`))}
        />
        <Card>
          <DeletionChoiceField control={control} name="posts" />
        </Card>
        {hasWorkLog && (
          <Card>
            <DeletionChoiceField control={control} name="workLog" />
            <Button
              variant="outline"
              label={t('settings.deletion.workLog.backUp')}
              onPress={() => navigation.navigate('WorkLogBackup')}
            />
          </Card>
        )}
      </MemberOnly>
    </DetailScreen>
  );
}
