import ImagePlus from 'lucide-react-native/icons/image-plus';
import { type ReactNode, useEffect } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button, Field, useToast } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { usePlatform } from '@/platform';
import { spacing } from '@/theme';

import type { ItemValues } from '../services/itemSchema';
import { ProductImage } from './ProductImage';

interface ImageFieldProps {
  control: Control<ItemValues>;
  savedImageUrl: string | undefined;
}

export function ImageField({ control, savedImageUrl }: ImageFieldProps): ReactNode {
  const { t } = useTranslation();
  const { photos } = usePlatform();
  const showToast = useToast();
  const { field, fieldState } = useController({ control, name: 'photoName' });
  const photoName = field.value;
  const uri = photoName === null ? savedImageUrl : photos.getUri(photoName);

  // The local copy is needed only until it is replaced or the form closes.
  useEffect(() => {
    if (photoName === null) return;
    return () => void photos.deletePhotos([photoName]);
  }, [photoName, photos]);

  async function pickPhoto(): Promise<void> {
    try {
      const [pickedName] = await photos.pickPhotos(1);
      if (pickedName) field.onChange(pickedName);
    } catch {
      showToast({ message: t('essentials.form.pickFailed') });
    }
  }

  return (
    <Field label={t('essentials.form.image')} error={fieldState.error?.message}>
      <View style={styles.row}>
        {uri && <ProductImage uri={uri} size={88} />}
        <Button
          variant="outline"
          icon={ImagePlus}
          label={t(uri ? 'essentials.form.changeImage' : 'essentials.form.chooseImage')}
          onPress={pickPhoto}
          style={styles.button}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  button: { flex: 1 },
});
