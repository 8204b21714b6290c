import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Badge, Card, Divider, SpreadRow, Stat } from '@/components/ui';
import type { Draw, TicketWeek } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { formatKoreaTime } from '@/lib/korea-time';

import { useCurrentMinute } from '../hooks/useCurrentMinute';
import { formatPrize, formatTicketCount } from '../services/drawLabels';
import { formatTimeLeft } from '../services/ticketWeek';

interface WeekCardProps {
  week: TicketWeek;
  draw: Draw | undefined;
}

export function WeekCard({ week, draw }: WeekCardProps): ReactNode {
  const { t, language } = useTranslation();
  const now = useCurrentMinute();

  return (
    <Card>
      <View>
        <AppText role="heading" variant="label">
          {t('tickets.week.title')}
        </AppText>
        <SpreadRow>
          <AppText variant="display" color="primary" testID="tickets-count">
            {formatTicketCount(week.ticketCount, t)}
          </AppText>
          <Badge hue="green" icon={Clock} label={formatTimeLeft(week.closesAt, now, t)} />
        </SpreadRow>
        <AppText variant="bodySmall" color="textSecondary">
          {t('tickets.week.closesAt', {
            date: formatKoreaTime(week.closesAt, 'monthDayWeekday', language),
            time: formatKoreaTime(week.closesAt, 'time', language),
          })}
        </AppText>
      </View>
      {draw && (
        <>
          <Divider />
          <Stat
            label={t('tickets.week.prize')}
            value={formatPrize(draw, t)}
            testID="tickets-prize"
          />
        </>
      )}
    </Card>
  );
}
