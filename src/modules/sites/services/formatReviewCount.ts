import type { Translator } from '@/lib/i18n';
import { formatInteger } from '@/lib/money';

export function formatReviewCount(count: number, t: Translator['t']): string {
  return count === 0
    ? t('sites.noReviews')
    : t('sites.reviewCount', { count, number: formatInteger(count) });
}
