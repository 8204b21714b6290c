import type { ReactNode } from 'react';

import { useTranslation } from '@/lib/i18n';
import { formatKoreaTime } from '@/lib/korea-time';

import { getDailyFortune } from '../services/readings';
import { formatPillarName, type Pillar } from '../services/sexagenaryCycle';
import { ReadingCard } from './ReadingCard';

const TOPICS = ['work', 'people', 'money', 'safetyTip'] as const;

interface DailyFortuneCardProps {
  dayPillar: Pillar;
  today: string;
}

export function DailyFortuneCard({ dayPillar, today }: DailyFortuneCardProps): ReactNode {
  const { t, language } = useTranslation();
  const fortune = getDailyFortune(dayPillar, today, language);

  return (
    <ReadingCard
      caption={t('fortune.today.caption', {
        date: formatKoreaTime(today, 'monthDayWeekday', language),
        pillar: formatPillarName(fortune.characters, language),
      })}
      title={fortune.headline}
      sections={TOPICS.map((topic) => ({
        label: t(`fortune.today.${topic}`),
        text: fortune[topic],
      }))}
      testID="fortune-today"
    />
  );
}
