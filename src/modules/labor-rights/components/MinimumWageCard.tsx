import Coins from 'lucide-react-native/icons/coins';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { formatWon } from '@/lib/money';
import { useKoreaDate } from '@/lib/useKoreaDate';
import { getPayRates, LATEST_PAY_RATES } from '@/modules/work-log';

import { TopicCard } from './TopicCard';

const FULL_DAY_HOURS = 8;

export function MinimumWageCard(): ReactNode {
  const { t, language } = useTranslation();
  const { year, minimumHourlyWageWon } = getPayRates(useKoreaDate()) ?? LATEST_PAY_RATES;

  return (
    <TopicCard icon={Coins} title={t('laborRights.minimumWage.title', { year })}>
      <AppText variant="headline" color="primary">
        {t('laborRights.minimumWage.amount', { amount: formatWon(minimumHourlyWageWon, language) })}
      </AppText>
      <AppText>
        {t('laborRights.minimumWage.body', {
          dayAmount: formatWon(minimumHourlyWageWon * FULL_DAY_HOURS, language),
        })}
      </AppText>
    </TopicCard>
  );
}
