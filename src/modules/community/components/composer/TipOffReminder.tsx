import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useMember } from '@/lib/session';

export function TipOffReminder(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  if (!member) return null;

  return (
    <Notice
      tone="warning"
      title={t('community.tipOff.reminderTitle')}
      message={t('community.tipOff.reminder', { nickname: member.nickname })}
      action={{
        label: t('community.tipOff.rightsLink'),
        onPress: () => navigation.navigate('LaborRights'),
      }}
    />
  );
}
