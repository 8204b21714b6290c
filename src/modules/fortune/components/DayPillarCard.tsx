import type { ReactNode } from 'react';

import { useTranslation } from '@/lib/i18n';

import { getDayPillarReading } from '../services/readings';
import { describePillar, formatPillarName, type Pillar } from '../services/sexagenaryCycle';
import { ReadingCard } from './ReadingCard';

const TOPICS = ['personality', 'strengths', 'wealth', 'career'] as const;

interface DayPillarCardProps {
  dayPillar: Pillar;
}

export function DayPillarCard({ dayPillar }: DayPillarCardProps): ReactNode {
  const { t, language } = useTranslation();
  const reading = getDayPillarReading(dayPillar, language);
  const pillarName = formatPillarName(describePillar(dayPillar, dayPillar), language);

  return (
    <ReadingCard
      caption={t('fortune.reading.caption', { pillar: pillarName })}
      title={reading.title}
      sections={TOPICS.map((topic) => ({
        label: t(`fortune.reading.${topic}`),
        text: reading[topic],
      }))}
      testID="fortune-reading"
    />
  );
}
