import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button, Sheet } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { formatKoreaTime } from '@/lib/korea-time';

import { sortOldestFirst, type WorkEntry } from '../services/workEntry';
import { EntryCard } from './EntryCard';

interface DaySheetProps {
  date: string;
  monthEntries: readonly WorkEntry[];
  onAdd: (date: string) => void;
  onEdit: (entry: WorkEntry) => void;
  onClose: () => void;
}

export function DaySheet({ date, monthEntries, onAdd, onEdit, onClose }: DaySheetProps): ReactNode {
  const { t, language } = useTranslation();

  return (
    <Sheet
      visible
      title={formatKoreaTime(date, 'dateWeekday', language)}
      onClose={onClose}
      footer={
        <Button
          variant="outline"
          icon={Plus}
          label={t('workLog.month.addToDay')}
          onPress={() => onAdd(date)}
        />
      }
      testID="work-log-day-sheet"
    >
      {sortOldestFirst(monthEntries.filter((entry) => entry.date === date)).map((entry) => (
        <EntryCard key={entry.id} entry={entry} onPress={onEdit} />
      ))}
    </Sheet>
  );
}
