import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/lib/i18n';
import { getShortRegionName, useRegions } from '@/lib/regions';
import { spacing } from '@/theme';

import { QueryFallback } from './QueryView';
import { type Option, PickerField } from './ui';

const NO_REGION = 'none';

interface RegionPickerProps {
  /** A province code, a city code, or null for no region. */
  value: string | null;
  onChange: (code: string | null) => void;
  /** The label of the null option. */
  placeholder?: string;
  error?: string;
}

export function RegionPicker({
  value,
  onChange,
  placeholder,
  error,
}: RegionPickerProps): ReactNode {
  const { t, language } = useTranslation();
  const query = useRegions();

  if (!query.data) return <QueryFallback query={query} compact />;

  const regions = query.data.items;
  const selectedRegion = regions.find((region) => region.code === value);
  const provinceCode = selectedRegion?.parentCode ?? selectedRegion?.code ?? NO_REGION;

  function listOptions(parentCode: string | null): Option<string>[] {
    return regions
      .filter((region) => region.parentCode === parentCode)
      .map((region) => ({ value: region.code, label: getShortRegionName(region, language) }))
      .sort((first, second) => (first.label < second.label ? -1 : 1));
  }

  return (
    <View style={styles.fields}>
      <PickerField
        label={t('jobs.regions.province')}
        options={[
          { value: NO_REGION, label: placeholder ?? t('jobs.regions.nationwide') },
          ...listOptions(null),
        ]}
        value={provinceCode}
        onChange={(code) => onChange(code === NO_REGION ? null : code)}
        error={error}
      />
      <PickerField
        label={t('jobs.regions.city')}
        options={[
          { value: provinceCode, label: t('jobs.regions.allCities') },
          ...listOptions(provinceCode),
        ]}
        value={selectedRegion?.code ?? NO_REGION}
        onChange={onChange}
        disabled={!selectedRegion}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
});
