import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { IconButton, ListRow } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import type { BirthInput } from '../services/computeBirthChart';
import { formatBirthDate, formatBirthTime } from '../services/formatBirth';

interface ProfileSummaryProps {
  profile: BirthInput;
  solarDate: string;
  onEdit: () => void;
}

export function ProfileSummary({ profile, solarDate, onEdit }: ProfileSummaryProps): ReactNode {
  const { t } = useTranslation();
  const time = profile.birthTime
    ? formatBirthTime(profile.birthTime, t)
    : t('fortune.birthTime.unknown');
  const lines = [`${time} · ${t(`fortune.form.genders.${profile.gender}`)}`];
  if (profile.calendar === 'lunar') {
    lines.unshift(formatBirthDate({ ...profile, birthDate: solarDate, calendar: 'solar' }, t));
  }

  return (
    <ListRow
      title={formatBirthDate(profile, t)}
      subtitle={lines.join('\n')}
      trailing={<IconButton icon={Pencil} label={t('fortune.data.edit')} onPress={onEdit} />}
    />
  );
}
