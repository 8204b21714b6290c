import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { ListRow, useToast } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

const HOTLINES = [
  { name: 'labor', phoneNumber: '1350' },
  { name: 'foreignWorkers', phoneNumber: '1577-0071' },
  { name: 'retirementFund', phoneNumber: '1666-1122' },
] as const;

export function HotlineRows(): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();

  async function startCall(phoneNumber: string): Promise<void> {
    try {
      await Linking.openURL(`tel:${phoneNumber}`);
    } catch {
      showToast({ message: t('laborRights.hotlines.callFailed', { phoneNumber }) });
    }
  }

  return HOTLINES.map(({ name, phoneNumber }) => (
    <ListRow
      key={name}
      icon={Phone}
      title={phoneNumber}
      subtitle={t(`laborRights.hotlines.${name}`)}
      onPress={() => startCall(phoneNumber)}
    />
  ));
}
