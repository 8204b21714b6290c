import type { ReactNode } from 'react';

import { AppText, Badge, Card, Divider, KeyValueRow } from '@/components/ui';
import type { Job } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { formatKoreaTime } from '@/lib/korea-time';
import { getFullRegionName } from '@/lib/regions';

import { formatJobPay, getQualifiedPayText } from '../services/formatJob';

interface JobFactsProps {
  job: Job;
}

export function JobFacts({ job }: JobFactsProps): ReactNode {
  const translator = useTranslation();
  const { t, language } = translator;
  const regionNames = job.regions.map((region) => getFullRegionName(region, language));
  const closingDate = job.closesAt && formatKoreaTime(job.closesAt, 'date', language);
  const facts = [
    ['region', regionNames.join('\n') || t('jobs.job.noRegion')],
    ['listedPay', getQualifiedPayText(job)],
    ['employmentType', job.employmentType],
    ['workSchedule', job.workSchedule],
    ['career', job.career],
    ['education', job.education],
    ['postedAt', formatKoreaTime(job.postedAt, 'date', language)],
    ['closesAt', closingDate ?? t('jobs.detail.untilFilled')],
    ['source', t(`jobs.providers.${job.provider}`)],
  ] as const;

  return (
    <Card>
      <Badge label={t(`common.industries.${job.industry}`)} />
      <AppText role="heading" variant="title" selectable>
        {job.title}
      </AppText>
      <AppText color="textSecondary" selectable>
        {job.company}
      </AppText>
      <AppText variant="heading" weight="bold" color="primary">
        {formatJobPay(job, translator)}
      </AppText>
      <Divider />
      {facts.map(([name, value]) =>
        value ? <KeyValueRow key={name} label={t(`jobs.detail.${name}`)} value={value} /> : null,
      )}
    </Card>
  );
}
