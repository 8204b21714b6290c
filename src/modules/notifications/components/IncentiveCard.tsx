import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Badge, Card, SpreadRow } from '@/components/ui';
import type { IncentiveNotice } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { formatWon } from '@/lib/money';

import { describeValidDate } from '../services/describeNotification';

interface IncentiveCardProps {
  notice: IncentiveNotice;
  regionName: string;
  children?: ReactNode;
}

export const IncentiveCard = memo(function IncentiveCard({
  notice: { site, industry, amountWon, validDate, status },
  regionName,
  children,
}: IncentiveCardProps): ReactNode {
  const translator = useTranslation();
  const { t, language } = translator;

  return (
    <Card>
      <View>
        <AppText variant="bodyStrong">{site}</AppText>
        <AppText variant="bodySmall" color="textSecondary">
          {`${regionName} · ${t(`common.industries.${industry}`)}`}
        </AppText>
      </View>
      <SpreadRow>
        <AppText variant="title" color={status === 'valid' ? 'primary' : 'textSecondary'}>
          {`+${formatWon(amountWon, language)}`}
        </AppText>
        {status === 'valid' ? (
          <AppText variant="label">{describeValidDate(validDate, translator)}</AppText>
        ) : (
          <Badge
            tone={status === 'withdrawn' ? 'error' : 'neutral'}
            label={t(`notifications.incentives.statuses.${status}`)}
          />
        )}
      </SpreadRow>
      {children}
    </Card>
  );
});
