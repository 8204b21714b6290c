import Coffee from 'lucide-react-native/icons/coffee';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Moon from 'lucide-react-native/icons/moon';
import Percent from 'lucide-react-native/icons/percent';
import type { ReactNode } from 'react';

import { AppText, DetailScreen, SectionHeading } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { HotlineRows } from '../components/HotlineRows';
import { MinimumWageCard } from '../components/MinimumWageCard';
import { TopicCard } from '../components/TopicCard';
import { UnpaidWagesCard } from '../components/UnpaidWagesCard';

const TOPICS = [
  { name: 'premiums', icon: Moon },
  { name: 'breaks', icon: Coffee },
  { name: 'fees', icon: Percent },
  { name: 'retirementFund', icon: HardHat },
] as const;

export function LaborRightsScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <DetailScreen scrollable title={t('laborRights.title')}>
      <AppText variant="bodySmall" color="textSecondary">
        {t('laborRights.figuresDate')} {t('laborRights.disclaimer')}
      </AppText>
      <MinimumWageCard />
      <UnpaidWagesCard />
      <SectionHeading title={t('laborRights.hotlines.title')} />
      <HotlineRows />
      <SectionHeading title={t('laborRights.topicsTitle')} />
      {TOPICS.map(({ name, icon }) => (
        <TopicCard
          key={name}
          icon={icon}
          title={t(`laborRights.topics.${name}.title`)}
          source={t(`laborRights.topics.${name}.source`)}
        >
          <AppText>{t(`laborRights.topics.${name}.body`)}</AppText>
          <AppText variant="bodySmall" color="textSecondary">
            {t(`laborRights.topics.${name}.note`)}
          </AppText>
        </TopicCard>
      ))}
    </DetailScreen>
  );
}
