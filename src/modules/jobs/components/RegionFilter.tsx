import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { RegionPicker } from '@/components/RegionPicker';
import { Button, Chip, Sheet } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useRegionNames } from '@/lib/regions';

import { useJobFilters } from '../hooks/useJobFilters';

export function RegionFilter(): ReactNode {
  const { t } = useTranslation();
  const getRegionName = useRegionNames();
  const { filters, changeFilters } = useJobFilters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [draftCode, setDraftCode] = useState<string | null>(null);
  const regionName = filters.regionCode && getRegionName(filters.regionCode);

  function openSheet(): void {
    setDraftCode(filters.regionCode);
    setIsSheetOpen(true);
  }

  function applyDraft(): void {
    changeFilters({ regionCode: draftCode, coordinates: null });
    setIsSheetOpen(false);
  }

  return (
    <View>
      <Chip
        icon={MapPin}
        label={regionName ?? t('jobs.filters.region')}
        accessibilityLabel={t('jobs.filters.regionValue', {
          region: regionName ?? t('jobs.regions.nationwide'),
        })}
        selected={regionName !== null}
        onPress={openSheet}
        testID="jobs-region"
      />
      <Sheet
        visible={isSheetOpen}
        title={t('jobs.filters.regionTitle')}
        onClose={() => setIsSheetOpen(false)}
        footer={<Button label={t('jobs.filters.showJobs')} size="large" onPress={applyDraft} />}
      >
        <RegionPicker value={draftCode} onChange={setDraftCode} />
      </Sheet>
    </View>
  );
}
