import type { ReactNode } from 'react';

import { useTranslation } from '@/lib/i18n';
import { formatKoreaTime } from '@/lib/korea-time';

import { getDailyFortune } from '../services/readings';
import { formatPillarName, type Pillar } from '../services/sexagenaryCycle';
import { ELEMENT_HUES } from './elementHues';
import { ReadingCard } from './ReadingCard';

const TOPICS = ['work', 'people', 'money', 'safetyTip'] as const;

interface DailyFortuneCardProps {
  dayPillar: Pillar;
  today: string;
}

export function DailyFortuneCard({ dayPillar, today }: DailyFortuneCardProps): ReactNode {
  const { t, language } = useTranslation();
  const fortune = getDailyFortune(dayPillar, today, language);
  const { tenGod, element } = fortune.characters.stem;

  return (
    <ReadingCard
      caption={t('fortune.today.caption', {
        date: formatKoreaTime(today, 'monthDayWeekday', language),
        pillar: formatPillarName(fortune.characters, language),
      })}
      title={fortune.headline}
      badge={{
        label: t('fortune.today.relation', { tenGod: t(`fortune.tenGods.${tenGod}.name`) }),
        hue: ELEMENT_HUES[element],
      }}
      sections={TOPICS.map((topic) => ({
        label: t(`fortune.today.${topic}`),
        text: fortune[topic],
      }))}
      testID="fortune-today"
    />
  );
}
