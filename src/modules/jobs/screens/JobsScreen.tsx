import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';

import { Button, LoadingState, TabScreen } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { JobFilterBar } from '../components/JobFilterBar';
import { JobList } from '../components/JobList';
import { useJobFilters } from '../hooks/useJobFilters';

export function JobsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLoaded } = useJobFilters();

  return (
    <TabScreen
      title={t('common.tabs.jobs')}
      actions={
        <Button
          variant="text"
          size="small"
          icon={HandCoins}
          label={t('jobs.incentives')}
          onPress={() => navigation.navigate('IncentiveNotices')}
        />
      }
      toolbar={isLoaded && <JobFilterBar />}
    >
      {isLoaded ? <JobList /> : <LoadingState />}
    </TabScreen>
  );
}
