import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Chip, FormTextField } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { spacing } from '@/theme';

import { ANSWER_NAMES, type AnswerName } from '../../services/boards';
import type { PostFormValues } from '../../services/postForm';

interface ReviewAnswerFieldsProps {
  control: Control<PostFormValues>;
}

/** The optional one-tap answers and the day's pay. */
export function ReviewAnswerFields({ control }: ReviewAnswerFieldsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Card>
      <View>
        <AppText role="heading" variant="bodyStrong">
          {t('community.composer.answersTitle')}
        </AppText>
        <AppText variant="bodySmall" color="textSecondary">
          {t('community.composer.answersHint')}
        </AppText>
      </View>
      <View>
        {ANSWER_NAMES.map((name) => (
          <AnswerRow key={name} control={control} name={name} />
        ))}
      </View>
      <FormTextField
        control={control}
        name="payWon"
        label={t('community.composer.pay')}
        hint={t('community.composer.payHint')}
        suffix={t('community.composer.payUnit')}
        keyboardType="number-pad"
        testID="composer-pay"
      />
    </Card>
  );
}

/** Pressing the selected answer again clears it. */
function AnswerRow({ control, name }: ReviewAnswerFieldsProps & { name: AnswerName }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const question = t(`community.answers.${name}`);

  return (
    <View style={styles.row}>
      <AppText style={styles.question}>{question}</AppText>
      <View style={styles.chips}>
        {[true, false].map((answer) => {
          const label = t(answer ? 'community.composer.yes' : 'community.composer.no');
          const isSelected = field.value === answer;
          return (
            <Chip
              key={label}
              role="checkbox"
              label={label}
              accessibilityLabel={`${question}: ${label}`}
              selected={isSelected}
              onPress={() => field.onChange(isSelected ? null : answer)}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  question: { flexGrow: 1 },
  chips: { flexDirection: 'row', gap: spacing.sm },
});
