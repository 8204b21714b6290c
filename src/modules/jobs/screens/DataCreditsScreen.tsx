import type { ReactNode } from 'react';

import { AppText, DetailScreen, ListRow, SectionHeading } from '@/components/ui';
import { useOpenPage } from '@/components/useOpenPage';
import { useTranslation } from '@/lib/i18n';

import { FilingNumber } from '../components/FilingNumber';
import { ATTRIBUTIONS, JOB_PROVIDERS } from '../services/attributions';

export function DataCreditsScreen(): ReactNode {
  const { t } = useTranslation();
  const openPage = useOpenPage();

  return (
    <DetailScreen title={t('jobs.credits.title')} scrollable>
      <SectionHeading title={t('jobs.credits.regions')} />
      <AppText variant="bodySmall">{t('jobs.credits.regionsNotice')}</AppText>
      <ListRow
        title={t('jobs.credits.sgis')}
        subtitle={t('jobs.credits.sgisLicense')}
        onPress={() => openPage('https://sgis.kostat.go.kr')}
      />
      <ListRow
        title="vuski/admdongkor"
        subtitle="CC BY 4.0 · github.com/vuski/admdongkor"
        onPress={() => openPage('https://github.com/vuski/admdongkor')}
      />
      <SectionHeading title={t('jobs.credits.jobs')} />
      {JOB_PROVIDERS.map((provider) => (
        <ListRow
          key={provider}
          title={t(`jobs.providers.${provider}`)}
          subtitle={ATTRIBUTIONS[provider].notice}
          onPress={() => openPage(ATTRIBUTIONS[provider].url)}
        />
      ))}
      <FilingNumber />
    </DetailScreen>
  );
}
