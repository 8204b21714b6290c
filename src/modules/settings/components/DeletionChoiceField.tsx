import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { Field, SegmentedControl } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import type { DeletionChoices } from '../hooks/useAccountDeletion';

interface DeletionChoiceFieldProps {
  control: Control<DeletionChoices>;
  name: keyof DeletionChoices;
}

export function DeletionChoiceField({ control, name }: DeletionChoiceFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name }).field;
  const label = t(`settings.deletion.${name}.label`);
  const options = [
    { value: 'keep', label: t(`settings.deletion.${name}.keep`) },
    { value: 'delete', label: t(`settings.deletion.${name}.delete`) },
  ];

  return (
    <Field label={label} hint={t(`settings.deletion.${name}.${value}Hint`)}>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
