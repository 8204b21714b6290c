import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Card, Divider } from '@/components/ui';
import type { Draw } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { formatInteger } from '@/lib/money';

interface FormulaCardProps {
  draw: Draw;
}

/** Recomputes the first winning index on the phone. Renders nothing for a draw without winners. */
export function FormulaCard({ draw }: FormulaCardProps): ReactNode {
  const { t } = useTranslation();
  const { winningNumbers, bonus, ticketCount, winners } = draw;
  if (!winningNumbers || !bonus || !ticketCount) return null;

  const sum = winningNumbers.reduce((total, number) => total + number, 0);
  const product = sum * bonus;
  const quotient = Math.floor(product / ticketCount);
  const remainder = product % ticketCount;
  const steps = [
    { label: t('tickets.formula.sum'), equation: `${winningNumbers.join(' + ')} =\u00a0${sum}` },
    {
      label: t('tickets.formula.product'),
      equation: `${sum} × ${bonus} = ${formatInteger(product)}`,
    },
    {
      label: t('tickets.formula.remainder'),
      equation: t('tickets.formula.division', {
        product: formatInteger(product),
        ticketCount: formatInteger(ticketCount),
        quotient: formatInteger(quotient),
        remainder: formatInteger(remainder),
      }),
    },
  ];

  return (
    <Card>
      {steps.map(({ label, equation }, index) => (
        <View key={label} accessible>
          <AppText variant="bodySmall" color="textSecondary">
            {index + 1}. {label}
          </AppText>
          <AppText variant="bodyStrong">{equation}</AppText>
        </View>
      ))}
      <Divider />
      <AppText variant="bodyStrong" color="primary" testID="draw-formula-result">
        {t('tickets.formula.result', { index: remainder })}
      </AppText>
      {winners.length > 1 && (
        <AppText variant="bodySmall" color="textSecondary">
          {t('tickets.formula.morePrizes')}
        </AppText>
      )}
    </Card>
  );
}
