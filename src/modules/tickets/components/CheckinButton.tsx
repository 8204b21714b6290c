import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { AppText, Button, useToast } from '@/components/ui';
import { api, useCreateCheckinMutation } from '@/lib/api';
import { useIsOnline } from '@/lib/app-status';
import { useTranslation } from '@/lib/i18n';
import { useAppDispatch } from '@/lib/redux';
import { useIsSuspended } from '@/lib/session';

import { useErrorToast } from '../hooks/useErrorToast';

interface CheckinButtonProps {
  hasCheckedIn: boolean;
}

export function CheckinButton({ hasCheckedIn }: CheckinButtonProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showError = useErrorToast();
  const isOnline = useIsOnline();
  const isSuspended = useIsSuspended();
  const [createCheckin, { isLoading }] = useCreateCheckinMutation();

  async function checkIn(): Promise<void> {
    const week = await createCheckin({}).unwrap();
    dispatch(api.util.updateQueryData('getTicketWeek', undefined, () => week));
    showToast({ message: t('tickets.checkin.earned') });
  }

  return (
    <>
      {!isOnline && !hasCheckedIn && (
        <AppText variant="bodySmall" color="textSecondary" align="center">
          {t('tickets.checkin.offline')}
        </AppText>
      )}
      <Button
        size="large"
        icon={hasCheckedIn ? Check : CalendarCheck}
        label={t(hasCheckedIn ? 'tickets.checkin.done' : 'tickets.checkin.action')}
        disabled={hasCheckedIn || !isOnline || isSuspended}
        loading={isLoading}
        onPress={() => checkIn().catch(showError)}
        testID="tickets-checkin"
      />
    </>
  );
}
