import PackageOpen from 'lucide-react-native/icons/package-open';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { PagedList } from '@/components/PagedList';
import { ChipGroup, DetailScreen, EmptyState, FloatingButton } from '@/components/ui';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/navigation';
import { usePagedQuery } from '@/lib/server-data';
import { sizes } from '@/theme';

import { type EssentialCategory, getCategoryOptions } from '../categories';
import { ManagedItemCard } from '../components/ManagedItemCard';

export function ManageEssentialsScreen({ navigation }: ScreenProps<'ManageEssentials'>): ReactNode {
  const { t } = useTranslation();
  const [category, setCategory] = useState<EssentialCategory>('shoes');
  const query = usePagedQuery(api.endpoints.listEssentials, { category }, { tag: 'essentials' });

  return (
    <DetailScreen
      title={t('essentials.manage.title')}
      toolbar={
        <ChipGroup
          scrollable
          options={getCategoryOptions(t)}
          value={category}
          onChange={setCategory}
        />
      }
      floatingButton={
        <FloatingButton
          label={t('essentials.form.addTitle')}
          onPress={() => navigation.navigate('EssentialForm', { category })}
        />
      }
    >
      <PagedList
        key={category}
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ManagedItemCard item={item} index={index} isLast={index === query.items.length - 1} />
        )}
        contentContainerStyle={styles.content}
        empty={
          <EmptyState
            icon={PackageOpen}
            title={t('essentials.emptyTitle')}
            message={t('essentials.manage.emptyMessage')}
          />
        }
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: sizes.floatingButtonClearance },
});
