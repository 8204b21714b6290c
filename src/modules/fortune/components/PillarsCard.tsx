import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Card, Sheet, Touchable } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { spacing } from '@/theme';

import type { BirthChart } from '../services/computeBirthChart';
import { describePillar, type ChartCharacter, type TenGod } from '../services/sexagenaryCycle';
import { CharacterTile, MAX_GRID_FONT_SCALE } from './CharacterTile';
import { ELEMENT_HUES } from './elementHues';

/** A 만세력 is read from right to left, starting with the year. */
const POSITIONS = ['hour', 'day', 'month', 'year'] as const;
const ROWS = ['stem', 'branch'] as const;

interface Cell {
  character: ChartCharacter;
  relation: TenGod | 'dayMaster';
  description: string;
}

interface PillarsCardProps {
  pillars: BirthChart['pillars'];
}

export function PillarsCard({ pillars }: PillarsCardProps): ReactNode {
  const { t, language } = useTranslation();
  const [selectedCell, setSelectedCell] = useState<Cell | null>(null);
  const columns = POSITIONS.flatMap((position) => {
    const pillar = pillars[position];
    return pillar ? [{ position, ...describePillar(pillar, pillars.day) }] : [];
  });

  function listCells(row: (typeof ROWS)[number]): Cell[] {
    return columns.map(({ position, [row]: character }) => ({
      character,
      relation: position === 'day' && row === 'stem' ? 'dayMaster' : character.tenGod,
      description: t(`fortune.pillars.${row}`, {
        position: t(`fortune.pillars.positions.${position}`),
        hanja: character.hanja,
        pronunciation: character.pronunciation[language],
        element: t(`fortune.elements.names.${character.element}`),
      }),
    }));
  }

  return (
    <Card testID="fortune-pillars">
      <View aria-hidden style={styles.row}>
        {columns.map(({ position }) => (
          <AppText
            key={position}
            variant="label"
            align="center"
            color={position === 'day' ? 'primary' : 'textSecondary'}
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={styles.cell}
          >
            {t(`fortune.pillars.positions.${position}`)}
          </AppText>
        ))}
      </View>
      {ROWS.map((row) => (
        <View key={row} style={styles.row}>
          {listCells(row).map((cell) => (
            <CellButton key={cell.description} cell={cell} onPress={() => setSelectedCell(cell)} />
          ))}
        </View>
      ))}
      <AppText variant="bodySmall" color="textSecondary">
        {t('fortune.pillars.hint')}
      </AppText>
      {selectedCell && (
        <Sheet
          visible
          title={t(`fortune.tenGods.${selectedCell.relation}.name`)}
          onClose={() => setSelectedCell(null)}
        >
          <Badge
            label={selectedCell.description}
            hue={ELEMENT_HUES[selectedCell.character.element]}
          />
          <AppText>{t(`fortune.tenGods.${selectedCell.relation}.meaning`)}</AppText>
        </Sheet>
      )}
    </Card>
  );
}

function CellButton({ cell, onPress }: { cell: Cell; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const relationName = t(`fortune.tenGods.${cell.relation}.name`);

  return (
    <Touchable
      aria-label={`${cell.description}, ${relationName}`}
      onPress={onPress}
      style={styles.cell}
    >
      <CharacterTile character={cell.character} />
      <AppText
        variant="caption"
        weight="semibold"
        align="center"
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      >
        {relationName}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1, gap: spacing.xs },
});
