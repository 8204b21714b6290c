import Trash from 'lucide-react-native/icons/trash';
import { memo, useState } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { colors, iconSizes, radii, spacing } from '@/theme';

import type { WorkEntry } from '../services/workEntry';
import { EntryCard } from './EntryCard';

const SWIPE_START_DISTANCE = 12;
const DELETE_SWIPE_DISTANCE = 110;
const ANIMATION_OPTIONS = { duration: 150, useNativeDriver: true };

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
  const { width } = useWindowDimensions();
  const [translateX] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);

  function slideRow(toValue: number, onFinish: () => void): void {
    Animated.timing(translateX, { ...ANIMATION_OPTIONS, toValue }).start(({ finished }) => {
      if (finished) onFinish();
    });
  }

  function closeRow(): void {
    slideRow(0, () => setIsSwiping(false));
  }

  async function deleteEntry(): Promise<void> {
    if (!(await onDelete(entry))) {
      closeRow();
    }
  }

  function openEntry(): void {
    if (!isSwiping) {
      onPress(entry);
    }
  }

  const swipe = Gesture.Pan()
    .activeOffsetX(-SWIPE_START_DISTANCE)
    .failOffsetY([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE])
    .onStart(() => setIsSwiping(true))
    .onUpdate(({ translationX }) => translateX.setValue(Math.min(translationX, 0)))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX < -DELETE_SWIPE_DISTANCE) {
        slideRow(-width, deleteEntry);
      } else {
        closeRow();
      }
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View style={styles.container}>
        {isSwiping && (
          <View aria-hidden style={styles.deleteAction}>
            <Trash size={iconSizes.md} color={colors.onPrimary} />
            <AppText variant="label" color="onPrimary">
              {t('common.delete')}
            </AppText>
          </View>
        )}
        <Animated.View style={[styles.foreground, { transform: [{ translateX }] }]}>
          <EntryCard
            entry={entry}
            onPress={openEntry}
            accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === 'delete' ? deleteEntry() : openEntry()
            }
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  container: { marginBottom: spacing.sm, borderRadius: radii.card, overflow: 'hidden' },
  // Opaque, so that the delete action does not show through a pressed card.
  foreground: { borderRadius: radii.card, backgroundColor: colors.page },
  deleteAction: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.error,
  },
});
