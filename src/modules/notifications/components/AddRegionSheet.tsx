import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { RegionPicker } from '@/components/RegionPicker';
import { Button, Sheet } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import type { SaveAlertPrefs } from '../hooks/useAlertPrefs';
import { createRegionFormSchema } from '../services/formSchemas';

interface AddRegionSheetProps {
  regions: string[];
  onSave: SaveAlertPrefs;
  onClose(): void;
}

export function AddRegionSheet({ regions, onSave, onClose }: AddRegionSheetProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(createRegionFormSchema(regions, translator)),
    defaultValues: { region: null },
  });
  const { field, fieldState } = useController({ control, name: 'region' });

  const submitRegion = handleSubmit(async ({ region }) => {
    const refusalMessage = await onSave({ regions: [...regions, region] });
    if (refusalMessage === null) onClose();
    else setError('region', { message: refusalMessage });
  });

  return (
    <Sheet
      visible
      title={t('notifications.settings.addRegion')}
      onClose={onClose}
      footer={
        <Button label={t('common.save')} loading={formState.isSubmitting} onPress={submitRegion} />
      }
    >
      <RegionPicker
        value={field.value}
        onChange={field.onChange}
        placeholder={t('common.select')}
        error={fieldState.error?.message}
      />
    </Sheet>
  );
}
