import type { Option } from '@/components/ui';
import type { Translate } from '@/lib/i18n';

export const ESSENTIAL_CATEGORIES = ['shoes', 'gloves', 'workwear', 'summer', 'other'] as const;

export type EssentialCategory = (typeof ESSENTIAL_CATEGORIES)[number];

export function getCategoryOptions(t: Translate): Option<EssentialCategory>[] {
  return ESSENTIAL_CATEGORIES.map((value) => ({
    value,
    label: t(`essentials.categories.${value}`),
  }));
}
