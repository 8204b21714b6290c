import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { useTranslation } from '@/lib/i18n';
import type { PagedQueryState } from '@/lib/server-data';
import { colors, spacing } from '@/theme';

import { OfflineBanner } from './OfflineBanner';
import { QueryFallback } from './QueryView';
import { Button, LoadingState } from './ui';

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: PagedQueryState<Item, unknown>;
  /** Shown when the query has loaded and has no items. */
  empty: ReactElement | null;
  /** Shown above and below the items in every state, loading and error included. */
  header?: ReactNode;
  footer?: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

// FlashList's default keeps the old first row in view, which hides a row that was added above it.
const CONTENT_POSITION = { disabled: true };

function Separator(): ReactNode {
  return <View style={styles.separator} />;
}

/** A list with infinite scroll, pull-to-refresh, and loading, empty, error and offline states. */
export function PagedList<Item>({
  query,
  empty,
  header,
  footer,
  contentContainerStyle,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const hasData = query.data !== undefined;

  return (
    <>
      {hasData && <OfflineBanner query={query} />}
      <FlashList
        data={query.items}
        onEndReached={query.loadMore}
        onEndReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={CONTENT_POSITION}
        contentContainerStyle={StyleSheet.flatten([styles.content, contentContainerStyle])}
        refreshControl={
          <RefreshControl
            refreshing={query.isRefreshing && hasData}
            onRefresh={query.refresh}
            colors={[colors.primary]}
            tintColor={colors.primary}
          />
        }
        ItemSeparatorComponent={Separator}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListEmptyComponent={hasData ? empty : <QueryFallback query={query} />}
        ListFooterComponent={
          <View style={styles.footer}>
            {query.isLoadingMore && <LoadingState compact />}
            {query.hasLoadMoreFailed && (
              <Button variant="outline" label={t('common.retry')} onPress={query.loadMore} />
            )}
            {footer}
          </View>
        }
        {...listProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  separator: { height: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
