import ExternalLink from 'lucide-react-native/icons/external-link';
import PackageOpen from 'lucide-react-native/icons/package-open';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PagedList } from '@/components/PagedList';
import { AppText, Badge, Card, DetailScreen, EmptyState } from '@/components/ui';
import { useOpenPage } from '@/components/useOpenPage';
import { api, type EssentialItem } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/navigation';
import { usePagedQuery } from '@/lib/server-data';
import { spacing } from '@/theme';

import { CommissionNotice } from '../components/CommissionNotice';
import { ProductImage } from '../components/ProductImage';

export function EssentialItemsScreen({ route }: ScreenProps<'EssentialItems'>): ReactNode {
  const { t } = useTranslation();
  const { category } = route.params;
  const query = usePagedQuery(
    api.endpoints.listEssentials,
    { category },
    { tag: 'essentials', isCached: true },
  );

  return (
    <DetailScreen title={t(`essentials.categories.${category}`)}>
      <PagedList
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ItemCard item={item} />}
        header={<CommissionNotice />}
        empty={
          <EmptyState
            icon={PackageOpen}
            title={t('essentials.emptyTitle')}
            message={t('essentials.emptyMessage')}
          />
        }
      />
    </DetailScreen>
  );
}

const ItemCard = memo(function ItemCard({ item }: { item: EssentialItem }): ReactNode {
  const { t } = useTranslation();
  const openPage = useOpenPage();

  return (
    <Card
      onPress={() => openPage(item.affiliateUrl)}
      accessibilityLabel={`${item.name}, ${t('essentials.opensStore')}`}
      style={styles.card}
    >
      <ProductImage uri={item.imageUrl} size={88} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{item.name}</AppText>
        <Badge icon={ExternalLink} label={t('essentials.opensStore')} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
});
