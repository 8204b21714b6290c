import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/lib/i18n';
import { useAppDispatch } from '@/lib/redux';
import { discardItem, type QueueItem, retryItem } from '@/lib/write-queue';
import { spacing } from '@/theme';

import { AppText, Badge, Button, Notice, useConfirm, useToast } from './ui';

interface QueueItemStatusProps {
  item: QueueItem;
  /** Offered only once the item has failed. */
  onEdit?(): void;
}

/** Marks a queue item as pending, or gives the reason it failed with Edit, Retry and Discard. */
export function QueueItemStatus({ item, onEdit }: QueueItemStatusProps): ReactNode {
  const { t, describeError } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = (error: unknown): void => showToast({ message: describeError(error) });

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('common.queue.discardTitle'),
      message: t('common.queue.discardMessage'),
      confirmLabel: t('common.discard'),
      destructive: true,
    });
    if (isConfirmed) await dispatch(discardItem(item)).catch(showError);
  }

  if (!item.failure) {
    return (
      <View style={styles.row}>
        <Badge tone="warning" icon={Clock} label={t('common.queue.pending')} />
        <AppText variant="caption" color="textSecondary">
          {t('common.queue.pendingHint')}
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.failure}>
      <Notice tone="error" title={t('common.queue.failed')} message={describeError(item.failure)} />
      <View style={styles.row}>
        {onEdit && <Button size="small" label={t('common.edit')} onPress={onEdit} />}
        <Button
          size="small"
          variant="outline"
          label={t('common.retry')}
          onPress={() => dispatch(retryItem(item)).catch(showError)}
        />
        <Button
          size="small"
          variant="dangerText"
          label={t('common.discard')}
          onPress={confirmDiscard}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  failure: { gap: spacing.sm },
});
