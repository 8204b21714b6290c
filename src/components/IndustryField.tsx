import type { ReactNode } from 'react';

import { useTranslation } from '@/lib/i18n';
import { INDUSTRIES } from '@/lib/industries';

import { ChipGroup, Field } from './ui';

type Industry = (typeof INDUSTRIES)[number];

interface IndustryFieldProps {
  value: Industry | null;
  onChange: (industry: Industry) => void;
  error?: string;
}

export function IndustryField({ value, onChange, error }: IndustryFieldProps): ReactNode {
  const { t } = useTranslation();
  const label = t('common.industry');
  const options = INDUSTRIES.map((industry) => ({
    value: industry,
    label: t(`common.industries.${industry}`),
  }));

  return (
    <Field label={label} error={error}>
      <ChipGroup label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
