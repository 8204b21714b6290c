import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';

import { AppText, Card } from '@/components/ui';
import type { Draw } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { colors, iconSizes } from '@/theme';

import { formatWinnerName } from '../services/drawLabels';
import { DrawSummary } from './DrawSummary';

interface DrawCardProps {
  draw: Draw;
}

export const DrawCard = memo(function DrawCard({ draw }: DrawCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const names = [...new Set(draw.winners.map((winner) => formatWinnerName(winner, t)))];

  return (
    <Card
      onPress={() => navigation.navigate('DrawDetail', { weekId: draw.weekId })}
      testID={`draw-card-${draw.weekId}`}
    >
      <DrawSummary
        draw={draw}
        trailing={<ChevronRight size={iconSizes.md} color={colors.textSecondary} />}
      />
      {draw.status === 'settled' && (
        <AppText variant="bodySmall" color="textSecondary" numberOfLines={3}>
          {names.length > 0
            ? t('tickets.draw.winnerList', { count: names.length, names: names.join(', ') })
            : t('tickets.draw.noWinner')}
        </AppText>
      )}
    </Card>
  );
});
