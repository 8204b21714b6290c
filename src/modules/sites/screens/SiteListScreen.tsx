import type { ReactNode } from 'react';

import { DetailScreen } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/navigation';

import { SiteList } from '../components/SiteList';

export function SiteListScreen({ route }: ScreenProps<'SiteList'>): ReactNode {
  const { t } = useTranslation();

  return (
    <DetailScreen title={t('sites.listTitle')}>
      <SiteList filter={route.params} />
    </DetailScreen>
  );
}
