import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AppText, Card, Divider, ListRow, SectionHeading } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { useDeviceData } from '../hooks/useDeviceData';

export function DeviceDataSection(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { workEntryCount, hasBirthData, unsentCount } = useDeviceData();

  function describeValue(value: typeof workEntryCount | typeof hasBirthData): string {
    if (typeof value === 'string') return t(`settings.privacy.device.${value}`);
    if (!value) return t('settings.privacy.device.none');
    return value === true
      ? t('settings.privacy.device.saved')
      : t('settings.privacy.device.itemCount', { count: value });
  }

  return (
    <>
      <SectionHeading title={t('settings.privacy.device.title')} />
      <Card>
        <ListRow
          variant="plain"
          title={t('settings.privacy.device.workLog')}
          value={describeValue(workEntryCount)}
          onPress={() => navigate('WorkLogBackup')}
          testID="privacy-work-log"
        />
        <ListRow
          variant="plain"
          title={t('settings.privacy.device.birthData')}
          value={describeValue(hasBirthData)}
          onPress={() => navigate('Fortune')}
          testID="privacy-birth-data"
        />
        <ListRow
          variant="plain"
          title={t('settings.privacy.device.unsent')}
          value={describeValue(unsentCount)}
          onPress={unsentCount > 0 ? () => navigate('UnsentItems') : undefined}
          testID="privacy-unsent"
        />
        <Divider />
        <AppText variant="bodySmall" color="textSecondary">
          {t('settings.privacy.device.explanation')}
        </AppText>
      </Card>
    </>
  );
}
