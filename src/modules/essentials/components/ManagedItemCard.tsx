import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, IconButton, useConfirm, useToast } from '@/components/ui';
import {
  type EssentialItem,
  useDeleteEssentialMutation,
  useMoveEssentialMutation,
} from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { spacing } from '@/theme';

import { ProductImage } from './ProductImage';

interface ManagedItemCardProps {
  item: EssentialItem;
  index: number;
  isLast: boolean;
}

export const ManagedItemCard = memo(function ManagedItemCard({
  item,
  index,
  isLast,
}: ManagedItemCardProps): ReactNode {
  const { t, describeError } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const [moveEssential] = useMoveEssentialMutation();
  const [deleteEssential] = useDeleteEssentialMutation();
  const { id: itemId, name, category } = item;
  const showError = (error: unknown): void => showToast({ message: describeError(error) });

  function moveItem(newIndex: number): void {
    moveEssential({ itemId, essentialPosition: { index: newIndex } })
      .unwrap()
      .catch(showError);
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('essentials.manage.deleteTitle'),
      message: name,
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) await deleteEssential({ itemId }).unwrap().catch(showError);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <ProductImage uri={item.imageUrl} size={56} />
        <View style={styles.fill}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {item.affiliateUrl}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        <IconButton
          variant="outline"
          icon={ArrowUp}
          label={t('essentials.manage.moveUp', { name })}
          disabled={index === 0}
          onPress={() => moveItem(index - 1)}
        />
        <IconButton
          variant="outline"
          icon={ArrowDown}
          label={t('essentials.manage.moveDown', { name })}
          disabled={isLast}
          onPress={() => moveItem(index + 1)}
        />
        <View style={styles.fill} />
        <IconButton
          icon={Pencil}
          color="primary"
          label={t('essentials.manage.edit', { name })}
          onPress={() => navigation.navigate('EssentialForm', { category, item })}
        />
        <IconButton
          icon={Trash}
          color="error"
          label={t('essentials.manage.delete', { name })}
          onPress={confirmDeletion}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  actions: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
});
