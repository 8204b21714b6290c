import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactNode } from 'react';

import { CopyButton } from '@/components/CopyButton';
import { AppText, Button, Card } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { formatKoreaTime } from '@/lib/korea-time';

interface EntriesHashCardProps {
  entriesHash: string;
  closedAt: string;
  onOpenEntries(): void;
}

export function EntriesHashCard({
  entriesHash,
  closedAt,
  onOpenEntries,
}: EntriesHashCardProps): ReactNode {
  const { t, language } = useTranslation();

  return (
    <Card>
      <AppText role="heading" variant="label">
        {t('tickets.entries.hashTitle')}
      </AppText>
      <AppText selectable variant="bodySmall">
        {entriesHash.match(/.{8}/g)?.join(' ')}
      </AppText>
      <AppText variant="bodySmall" color="textSecondary">
        {t('tickets.entries.hashHint', {
          time: formatKoreaTime(closedAt, 'monthDayTime', language),
        })}
      </AppText>
      <CopyButton text={entriesHash} label={t('tickets.entries.copyHash')} />
      <Button
        variant="secondary"
        icon={ListOrdered}
        label={t('tickets.entries.title')}
        onPress={onOpenEntries}
        testID="draw-open-entries"
      />
    </Card>
  );
}
