import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { QueryView } from '@/components/QueryView';
import {
  Button,
  Card,
  DetailScreen,
  Divider,
  ScreenScrollView,
  SectionHeading,
  Stat,
} from '@/components/ui';
import { api, type Draw } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useServerQuery } from '@/lib/server-data';

import { ClosedDrawCard } from '../components/ClosedDrawCard';
import { DrawSummary } from '../components/DrawSummary';
import { VoucherStockCard } from '../components/VoucherStockCard';
import { useDrawEvents } from '../hooks/useDrawEvents';
import { formatPrize } from '../services/drawLabels';

export function ManageDrawsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useServerQuery(api.endpoints.getDrawOperations, undefined);
  useDrawEvents();

  return (
    <DetailScreen title={t('tickets.manage.title')}>
      <QueryView query={query}>
        {({ currentDraw, closedDraws, voucherStocks }) => (
          <ScreenScrollView onRefresh={query.refresh} refreshing={query.isRefreshing}>
            {closedDraws.length > 0 && <SectionHeading title={t('tickets.manage.closedDraws')} />}
            {closedDraws.map((draw) => (
              <ClosedDrawCard key={draw.weekId} draw={draw} />
            ))}
            <SectionHeading title={t('tickets.manage.currentDraw')} />
            <OpenDrawCard draw={currentDraw} />
            <SectionHeading title={t('tickets.stock.title')} />
            {voucherStocks.map((stock) => (
              <VoucherStockCard key={stock.prize} stock={stock} />
            ))}
          </ScreenScrollView>
        )}
      </QueryView>
    </DetailScreen>
  );
}

function OpenDrawCard({ draw }: { draw: Draw }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { weekId, prize, prizeCount } = draw;

  return (
    <Card>
      <DrawSummary draw={draw} />
      <Divider />
      <Stat label={t('tickets.detail.prize')} value={formatPrize(draw, t)} />
      <Button
        variant="outline"
        label={t('tickets.prizeForm.title')}
        onPress={() => navigation.navigate('EditDrawPrize', { weekId, prize, prizeCount })}
        testID="manage-edit-prize"
      />
    </Card>
  );
}
