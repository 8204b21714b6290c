import type { Job } from '@/lib/api';
import type { Translator } from '@/lib/i18n';
import { formatInteger } from '@/lib/money';
import { getFullRegionName } from '@/lib/regions';

const PERIOD_AND_AMOUNTS_PATTERN = /^[가-힣]{2}[\d\s,.~천만억원]+$/;

/** Formats the parsed pay, or returns the source's own text if it states no amount. */
export function formatJobPay(job: Job, { t, language }: Translator): string {
  const { payPeriod, payMinWon, payMaxWon } = job;
  if (payPeriod === null || payMinWon === null) return job.payText || t('jobs.job.noPay');

  const maxWon = payMaxWon ?? payMinWon;
  // Korean counts round amounts in units of 10,000: 2,500,000 is 250만.
  const isInTenThousands = language === 'ko' && payMinWon % 10_000 === 0 && maxWon % 10_000 === 0;
  const formatAmount = (won: number): string =>
    isInTenThousands ? `${formatInteger(won / 10_000)}만` : formatInteger(won);

  const minimum = formatAmount(payMinWon);
  const maximum = formatAmount(maxWon);
  const amount = minimum === maximum ? minimum : t('jobs.job.payRange', { minimum, maximum });
  return t(`jobs.job.pay.${payPeriod}`, { amount });
}

/** Returns the source's pay text if it says more than `formatJobPay`, such as 이상 or 협의 가능. */
export function getQualifiedPayText({ payText, payMinWon }: Job): string | null {
  return payMinWon === null || PERIOD_AND_AMOUNTS_PATTERN.test(payText) ? null : payText;
}

/** Formats the first region, the number of others and, in a "near me" list, the distance. */
export function formatJobLocation(job: Job, { t, language }: Translator): string {
  const [firstRegion, ...otherRegions] = job.regions;
  if (!firstRegion) return t('jobs.job.noRegion');

  const region = getFullRegionName(firstRegion, language);
  const summary =
    otherRegions.length > 0
      ? t('jobs.job.moreRegions', { region, count: otherRegions.length })
      : region;
  if (job.distanceKm === null) return summary;
  const kilometers = Math.max(1, Math.round(job.distanceKm));
  return `${summary} · ${t('jobs.job.distance', { kilometers })}`;
}
