import Trash from 'lucide-react-native/icons/trash';
import { memo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { colors, iconSizes, radii, spacing } from '@/theme';

import type { WorkEntry } from '../services/workEntry';
import { EntryCard } from './EntryCard';

const DELETE_SWIPE_DISTANCE = 110;

interface SwipeableEntryRowProps {
  entry: WorkEntry;
  onPress: (entry: WorkEntry) => void;
  /** Resolves to whether the entry was deleted. */
  onDelete: (entry: WorkEntry) => Promise<boolean>;
}

export const SwipeableEntryRow = memo(function SwipeableEntryRow({
  entry,
  onPress,
  onDelete,
}: SwipeableEntryRowProps) {
  const { t } = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);

  async function deleteEntry(): Promise<void> {
    if (!(await onDelete(entry))) {
      swipeableRef.current?.close();
    }
  }

  function openEntry(): void {
    if (!isSwiping) {
      onPress(entry);
    }
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_SWIPE_DISTANCE}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={deleteEntry}
      containerStyle={styles.container}
      childrenContainerStyle={styles.foreground}
      renderRightActions={() => (
        <View aria-hidden style={styles.deleteAction}>
          <Trash size={iconSizes.md} color={colors.onPrimary} />
          <AppText variant="label" color="onPrimary">
            {t('common.delete')}
          </AppText>
        </View>
      )}
    >
      <EntryCard
        entry={entry}
        onPress={openEntry}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' ? deleteEntry() : openEntry()
        }
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  container: { marginBottom: spacing.sm, borderRadius: radii.card },
  // Opaque, so that the delete action does not show through a pressed card.
  foreground: { borderRadius: radii.card, backgroundColor: colors.page },
  deleteAction: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.error,
  },
});
