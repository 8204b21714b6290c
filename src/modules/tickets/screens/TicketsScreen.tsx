import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useState } from 'react';

import { IconButton, TabScreen } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { MemberOnly } from '@/modules/auth';

import { CheckinButton } from '../components/CheckinButton';
import { RulesSheet } from '../components/RulesSheet';
import { TicketsOverview } from '../components/TicketsOverview';
import { useTicketWeek } from '../hooks/useTicketWeek';

export function TicketsScreen(): ReactNode {
  const { t } = useTranslation();
  const week = useTicketWeek();
  const [areRulesVisible, setAreRulesVisible] = useState(false);

  return (
    <TabScreen
      title={t('common.tabs.tickets')}
      actions={
        <IconButton
          icon={Info}
          label={t('tickets.rules.title')}
          onPress={() => setAreRulesVisible(true)}
          testID="tickets-rules"
        />
      }
      footer={week.data && <CheckinButton hasCheckedIn={week.data.hasCheckedInToday} />}
    >
      <MemberOnly message={t('tickets.signInMessage')}>
        <TicketsOverview week={week} />
      </MemberOnly>
      <RulesSheet visible={areRulesVisible} onClose={() => setAreRulesVisible(false)} />
    </TabScreen>
  );
}
