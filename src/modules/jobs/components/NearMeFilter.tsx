import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Chip, PermissionPrimer, Sheet } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { useJobFilters } from '../hooks/useJobFilters';
import { useNearMe } from '../hooks/useNearMe';

export function NearMeFilter(): ReactNode {
  const { t } = useTranslation();
  const { filters, changeFilters } = useJobFilters();
  const { permission, isLocating, enableNearMe } = useNearMe();
  const [isPrimerOpen, setIsPrimerOpen] = useState(false);
  const isSelected = filters.coordinates !== null;

  function toggleNearMe(): void {
    if (isSelected) changeFilters({ coordinates: null });
    else if (permission === 'granted') void enableNearMe();
    else setIsPrimerOpen(true);
  }

  function acceptPrimer(): void {
    setIsPrimerOpen(false);
    void enableNearMe();
  }

  if (permission === undefined || permission === 'denied') return null;

  return (
    <View>
      <Chip
        icon={LocateFixed}
        label={t(isLocating ? 'jobs.location.locating' : 'jobs.filters.nearMe')}
        selected={isSelected}
        disabled={isLocating}
        onPress={toggleNearMe}
        testID="jobs-near-me"
      />
      <Sheet
        visible={isPrimerOpen}
        title={t('jobs.filters.nearMe')}
        onClose={() => setIsPrimerOpen(false)}
      >
        <PermissionPrimer
          icon={LocateFixed}
          title={t('jobs.location.title')}
          message={t('jobs.location.message')}
          privacyNote={t('jobs.location.privacyNote')}
          allowLabel={t('jobs.location.allow')}
          skipLabel={t('jobs.location.skip')}
          onAllow={acceptPrimer}
          onSkip={() => setIsPrimerOpen(false)}
        />
      </Sheet>
    </View>
  );
}
