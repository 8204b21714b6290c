import Clock from 'lucide-react-native/icons/clock';
import Coins from 'lucide-react-native/icons/coins';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { QueueItemStatus } from '@/components/QueueItemStatus';
import { Card, Notice, ScreenScrollView, SwitchRow, useToast } from '@/components/ui';
import type { AlertPrefs } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { spacing } from '@/theme';

import { useAlertPrefsEditor } from '../hooks/useAlertPrefs';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { IncentiveFilters } from './IncentiveFilters';
import { PermissionNotice } from './PermissionNotice';
import { PermissionSheet } from './PermissionSheet';

type AlertToggle = 'incentives' | 'replies' | 'drawResults';

interface AlertSettingsProps {
  savedPrefs: AlertPrefs;
}

export function AlertSettings({ savedPrefs }: AlertSettingsProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const permission = useNotificationPermission();
  const { alertPrefs, unsentItem, saveAlertPrefs } = useAlertPrefsEditor(savedPrefs);
  const [isPrimerVisible, setIsPrimerVisible] = useState(false);

  async function applyChanges(changes: Partial<AlertPrefs>): Promise<void> {
    const refusalMessage = await saveAlertPrefs(changes);
    if (refusalMessage !== null) showToast({ message: refusalMessage });
  }

  function setToggle(toggle: AlertToggle, isOn: boolean): void {
    void applyChanges({ [toggle]: isOn });
    if (isOn && permission.status === 'missing') setIsPrimerVisible(true);
  }

  function removeRegion(removedRegion: string): void {
    void applyChanges({ regions: alertPrefs.regions.filter((region) => region !== removedRegion) });
  }

  return (
    <ScreenScrollView>
      <PermissionNotice status={permission.status} onRequest={() => setIsPrimerVisible(true)} />
      <Card style={styles.incentiveCard}>
        <SwitchRow
          variant="plain"
          icon={Coins}
          title={t('notifications.types.incentive')}
          subtitle={t('notifications.settings.incentivesHint')}
          value={alertPrefs.incentives}
          onValueChange={(isOn) => setToggle('incentives', isOn)}
        />
        {alertPrefs.incentives && (
          <IncentiveFilters
            alertPrefs={alertPrefs}
            onSave={saveAlertPrefs}
            onRemoveRegion={removeRegion}
          />
        )}
      </Card>
      <SwitchRow
        icon={MessageCircle}
        title={t('notifications.types.reply')}
        subtitle={t('notifications.settings.repliesHint')}
        value={alertPrefs.replies}
        onValueChange={(isOn) => setToggle('replies', isOn)}
      />
      <SwitchRow
        icon={Ticket}
        title={t('notifications.types.drawResult')}
        subtitle={t('notifications.settings.drawResultsHint')}
        value={alertPrefs.drawResults}
        onValueChange={(isOn) => setToggle('drawResults', isOn)}
      />
      {unsentItem && <QueueItemStatus item={unsentItem} />}
      <Notice
        icon={Clock}
        title={t('notifications.settings.timingTitle')}
        message={t('notifications.settings.timingMessage')}
      />
      <PermissionSheet
        visible={isPrimerVisible}
        onAllow={permission.requestPermission}
        onClose={() => setIsPrimerVisible(false)}
      />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  incentiveCard: { paddingVertical: spacing.sm },
});
