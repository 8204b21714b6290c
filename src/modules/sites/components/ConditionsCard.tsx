import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Divider, KeyValueRow, ProgressBar } from '@/components/ui';
import type { AnswerTally, SiteDetail } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { formatInteger, formatWon } from '@/lib/money';
import { ANSWER_NAMES } from '@/modules/community';
import { spacing } from '@/theme';

/** The median pay and the tallies of the one-tap answers. */
export function ConditionsCard({ site }: { site: SiteDetail }): ReactNode {
  const { t, language } = useTranslation();
  const { medianPayWon } = site;

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="bodyStrong">
        {t('sites.detail.conditions')}
      </AppText>
      <View style={styles.row} testID="site-median-pay">
        <KeyValueRow
          label={t('sites.detail.medianPay')}
          value={
            medianPayWon === null
              ? '–'
              : t('sites.detail.approximatePay', { amount: formatWon(medianPayWon, language) })
          }
        />
        <AppText variant="caption" color="textSecondary">
          {t(
            medianPayWon === null ? 'sites.detail.medianPayPending' : 'sites.detail.medianPayNote',
          )}
        </AppText>
      </View>
      <Divider />
      {ANSWER_NAMES.map((name) => (
        <AnswerRow key={name} label={t(`community.answers.${name}`)} tally={site.answers[name]} />
      ))}
    </Card>
  );
}

function AnswerRow({ label, tally }: { label: string; tally: AnswerTally }): ReactNode {
  const { t } = useTranslation();
  const { yesCount, totalCount } = tally;
  const counts = { yes: formatInteger(yesCount), total: formatInteger(totalCount) };

  return (
    <View style={styles.row} testID="site-answer">
      <KeyValueRow
        label={label}
        value={totalCount > 0 ? t('sites.detail.answerCount', counts) : t('sites.detail.noAnswers')}
      />
      {totalCount > 0 && <ProgressBar fraction={yesCount / totalCount} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { gap: spacing.xs },
});
