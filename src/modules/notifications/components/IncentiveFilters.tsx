import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, Divider, ListRow } from '@/components/ui';
import type { AlertPrefs } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { formatWon } from '@/lib/money';
import { useRegionNames } from '@/lib/regions';
import { spacing } from '@/theme';

import type { SaveAlertPrefs } from '../hooks/useAlertPrefs';
import { MAX_ALERT_REGIONS } from '../services/formSchemas';
import { AddRegionSheet } from './AddRegionSheet';
import { MinAmountSheet } from './MinAmountSheet';

interface IncentiveFiltersProps {
  alertPrefs: AlertPrefs;
  onSave: SaveAlertPrefs;
  onRemoveRegion(region: string): void;
}

/** The minimum amount and the regions of incentive alerts. */
export function IncentiveFilters({
  alertPrefs: { minAmountWon = null, regions },
  onSave,
  onRemoveRegion,
}: IncentiveFiltersProps): ReactNode {
  const { t, language } = useTranslation();
  const getRegionName = useRegionNames();
  const [openSheet, setOpenSheet] = useState<'minAmount' | 'addRegion' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <View style={styles.filters}>
      <Divider />
      <ListRow
        variant="plain"
        title={t('notifications.settings.minAmount')}
        subtitle={
          minAmountWon ? formatWon(minAmountWon, language) : t('notifications.settings.anyAmount')
        }
        onPress={() => setOpenSheet('minAmount')}
      />
      <Divider />
      <ListRow
        variant="plain"
        title={t('notifications.settings.regions')}
        value={
          regions.length > 0
            ? `${regions.length}/${MAX_ALERT_REGIONS}`
            : t('notifications.settings.everyRegion')
        }
      />
      <View style={styles.regions}>
        {regions.map((region) => (
          <Chip
            key={region}
            selected
            icon={X}
            label={getRegionName(region)}
            accessibilityLabel={t('notifications.settings.removeRegion', {
              region: getRegionName(region),
            })}
            onPress={() => onRemoveRegion(region)}
          />
        ))}
        <Chip
          icon={Plus}
          label={t('notifications.settings.addRegion')}
          disabled={regions.length >= MAX_ALERT_REGIONS}
          onPress={() => setOpenSheet('addRegion')}
        />
      </View>

      {openSheet === 'minAmount' && (
        <MinAmountSheet minAmountWon={minAmountWon} onSave={onSave} onClose={closeSheet} />
      )}
      {openSheet === 'addRegion' && (
        <AddRegionSheet regions={regions} onSave={onSave} onClose={closeSheet} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.xs },
  regions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
