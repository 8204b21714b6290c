import Info from 'lucide-react-native/icons/info';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import {
  DetailScreen,
  IconButton,
  Notice,
  SectionHeading,
  SegmentedControl,
} from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { computeBirthChart, type BirthInput } from '../services/computeBirthChart';
import { ConventionSheet } from './ConventionSheet';
import { DailyFortuneCard } from './DailyFortuneCard';
import { DayPillarCard } from './DayPillarCard';
import { ElementsCard } from './ElementsCard';
import { LuckTimelineCard } from './LuckTimelineCard';
import { PillarsCard } from './PillarsCard';
import { ProfileSummary } from './ProfileSummary';

const TABS = ['today', 'chart', 'reading'] as const;
export type FortuneTab = (typeof TABS)[number];

interface ChartViewProps {
  profile: BirthInput;
  today: string;
  initialTab: FortuneTab;
  onEdit: () => void;
  /** Rendered at the end of every tab. */
  children: ReactNode;
}

export function ChartView({
  profile,
  today,
  initialTab,
  onEdit,
  children,
}: ChartViewProps): ReactNode {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [tab, setTab] = useState(initialTab);
  const [isConventionVisible, setIsConventionVisible] = useState(false);
  const chart = useMemo(() => computeBirthChart(profile), [profile]);

  function selectTab(nextTab: FortuneTab): void {
    setTab(nextTab);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <DetailScreen
      title={t('fortune.title')}
      scrollable
      scrollRef={scrollRef}
      actions={
        <IconButton
          icon={Info}
          label={t('fortune.convention.title')}
          onPress={() => setIsConventionVisible(true)}
        />
      }
      toolbar={
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`fortune.tabs.${value}`) }))}
          value={tab}
          onChange={selectTab}
        />
      }
    >
      {tab === 'today' && <DailyFortuneCard dayPillar={chart.pillars.day} today={today} />}
      {tab === 'chart' && (
        <>
          <ProfileSummary profile={profile} solarDate={chart.solarDate} onEdit={onEdit} />
          {chart.ambiguousBoundary && (
            <Notice
              tone="warning"
              message={t(`fortune.ambiguousBoundary.${chart.ambiguousBoundary}`)}
            />
          )}
          <SectionHeading title={t('fortune.pillars.title')} />
          <PillarsCard pillars={chart.pillars} />
          <SectionHeading title={t('fortune.elements.title')} />
          <ElementsCard counts={chart.elementCounts} />
          <SectionHeading title={t('fortune.luck.title')} />
          <LuckTimelineCard chart={chart} today={today} />
        </>
      )}
      {tab === 'reading' && <DayPillarCard dayPillar={chart.pillars.day} />}
      <Notice tone="neutral" message={t('fortune.entertainmentNotice')} />
      {children}
      <ConventionSheet
        visible={isConventionVisible}
        onClose={() => setIsConventionVisible(false)}
      />
    </DetailScreen>
  );
}
