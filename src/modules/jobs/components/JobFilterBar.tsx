import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { KeywordField } from '@/components/KeywordField';
import { Chip, ChipGroup } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { INDUSTRIES } from '@/lib/industries';
import { spacing } from '@/theme';

import { useJobFilters } from '../hooks/useJobFilters';
import { NearMeFilter } from './NearMeFilter';
import { RegionFilter } from './RegionFilter';

export function JobFilterBar(): ReactNode {
  const { t } = useTranslation();
  const { filters, clearCount, changeFilters } = useJobFilters();

  return (
    <View>
      <View style={styles.keyword}>
        <KeywordField
          key={clearCount}
          placeholder={t('jobs.filters.keyword')}
          defaultKeyword={filters.keyword}
          onChangeKeyword={(keyword) => changeFilters({ keyword })}
          testID="jobs-keyword"
        />
      </View>
      <ChipGroup
        scrollable
        label={t('common.industry')}
        options={[
          { value: null, label: t('jobs.filters.allIndustries') },
          ...INDUSTRIES.map((value) => ({ value, label: t(`common.industries.${value}`) })),
        ]}
        value={filters.industry}
        onChange={(industry) => changeFilters({ industry })}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.chips}
      >
        <RegionFilter />
        <NearMeFilter />
        <Chip
          role="checkbox"
          label={t('jobs.filters.dailyPay')}
          selected={filters.isDailyPayOnly}
          onPress={() => changeFilters({ isDailyPayOnly: !filters.isDailyPayOnly })}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  keyword: { paddingBottom: spacing.xs },
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
