import { Image } from 'expo-image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText, Field, Touchable } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useAppDispatch } from '@/lib/redux';
import { usePlatform } from '@/platform';
import { colors, iconSizes, radii, sizes, spacing } from '@/theme';

import { useImageSource } from '../../hooks/useImageSource';
import type { PostForm } from '../../hooks/usePostForm';
import { deleteUnqueuedPhotos } from '../../services/deleteUnqueuedPhotos';
import { MAX_PHOTO_COUNT } from '../../services/postForm';

const TILE_SIZE = 74;
const MARK_DIRTY = { shouldDirty: true };

interface PhotoFieldProps {
  form: PostForm;
  isPostHidden: boolean;
  /** True from opening the picker until the selected photos are downscaled and stored. */
  isPicking: boolean;
  onPickingChange: (isPicking: boolean) => void;
}

export function PhotoField({
  form,
  isPostHidden,
  isPicking,
  onPickingChange,
}: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { photos } = usePlatform();
  const getImageSource = useImageSource(isPostHidden);
  const [images, photoNames] = useWatch({ control: form.control, name: ['images', 'photoNames'] });
  const [hasPickFailed, setHasPickFailed] = useState(false);

  function removeImage(imageId: string): void {
    form.setValue(
      'images',
      images.filter(({ id }) => id !== imageId),
      MARK_DIRTY,
    );
  }

  function removePhoto(photoName: string): void {
    form.setValue(
      'photoNames',
      photoNames.filter((name) => name !== photoName),
      MARK_DIRTY,
    );
    dispatch(deleteUnqueuedPhotos([photoName]));
  }

  const tiles = [
    ...images.map(({ id, url }) => ({
      key: id,
      source: getImageSource(url, 'thumbnail'),
      onRemove: () => removeImage(id),
    })),
    ...photoNames.map((name) => ({
      key: name,
      source: { uri: photos.getUri(name) },
      onRemove: () => removePhoto(name),
    })),
  ];

  async function addPhotos(): Promise<void> {
    onPickingChange(true);
    setHasPickFailed(false);
    try {
      const pickedNames = await photos.pickPhotos(MAX_PHOTO_COUNT - tiles.length);
      form.setValue('photoNames', [...form.getValues('photoNames'), ...pickedNames], MARK_DIRTY);
    } catch {
      setHasPickFailed(true);
    }
    onPickingChange(false);
  }

  return (
    <Field
      label={t('community.photos.label')}
      hint={t('community.photos.hint')}
      error={hasPickFailed ? t('community.photos.pickFailed') : undefined}
    >
      <View style={styles.tiles}>
        {tiles.map(({ key, source, onRemove }, index) => (
          <View key={key}>
            <Image source={source} style={styles.tile} />
            <Touchable
              aria-label={t('community.photos.remove', { number: index + 1 })}
              onPress={onRemove}
              style={styles.removeButton}
            >
              <View style={styles.removeIcon}>
                <X size={iconSizes.sm} color={colors.onInverse} />
              </View>
            </Touchable>
          </View>
        ))}
        {tiles.length < MAX_PHOTO_COUNT && (
          <Touchable
            aria-label={t('community.photos.add')}
            disabled={isPicking}
            onPress={addPhotos}
            style={[styles.tile, styles.addButton]}
            testID="composer-add-photos"
          >
            {isPicking ? (
              <ActivityIndicator color={colors.primary} />
            ) : (
              <ImagePlus size={iconSizes.lg} color={colors.primary} />
            )}
            <AppText variant="caption" color="textSecondary">
              {tiles.length}/{MAX_PHOTO_COUNT}
            </AppText>
          </Touchable>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  addButton: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  removeButton: {
    position: 'absolute',
    right: 0,
    alignItems: 'flex-end',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.xs,
  },
  removeIcon: {
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.inverseSurface,
  },
});
