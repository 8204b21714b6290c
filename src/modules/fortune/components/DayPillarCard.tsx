import type { ReactNode } from 'react';

import { useTranslation } from '@/lib/i18n';

import { getDayPillarReading } from '../services/readings';
import { describePillar, formatPillarName, type Pillar } from '../services/sexagenaryCycle';
import { ELEMENT_HUES } from './elementHues';
import { ReadingCard } from './ReadingCard';

const TOPICS = ['personality', 'strengths', 'wealth', 'career'] as const;

interface DayPillarCardProps {
  dayPillar: Pillar;
}

export function DayPillarCard({ dayPillar }: DayPillarCardProps): ReactNode {
  const { t, language } = useTranslation();
  const reading = getDayPillarReading(dayPillar, language);
  const characters = describePillar(dayPillar, dayPillar);
  const { element } = characters.stem;

  return (
    <ReadingCard
      caption={t('fortune.reading.caption', { pillar: formatPillarName(characters, language) })}
      title={reading.title}
      badge={{
        label: t('fortune.reading.element', { element: t(`fortune.elements.names.${element}`) }),
        hue: ELEMENT_HUES[element],
      }}
      sections={TOPICS.map((topic) => ({
        label: t(`fortune.reading.${topic}`),
        text: reading[topic],
      }))}
      testID="fortune-reading"
    />
  );
}
