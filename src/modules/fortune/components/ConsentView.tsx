import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Shield from 'lucide-react-native/icons/shield';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Card, Checkbox, DetailScreen, ListRow } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { colors, iconSizes, spacing } from '@/theme';

const KEY_POINTS = ['data', 'purpose', 'retention', 'refusal'] as const;

interface ConsentViewProps {
  onConsent: () => void;
}

export function ConsentView({ onConsent }: ConsentViewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isAccepted, setIsAccepted] = useState(false);

  const footer = (
    <>
      <Checkbox
        label={t('fortune.consent.checkbox')}
        checked={isAccepted}
        onChange={setIsAccepted}
      />
      <Button
        label={t('fortune.consent.accept')}
        size="large"
        disabled={!isAccepted}
        onPress={onConsent}
      />
    </>
  );

  return (
    <DetailScreen title={t('fortune.title')} scrollable footer={footer}>
      <AppText role="heading" variant="title">
        {t('fortune.consent.title')}
      </AppText>
      <Card style={styles.points}>
        {KEY_POINTS.map((point) => (
          <View key={point} accessible style={styles.point}>
            <Check size={iconSizes.md} color={colors.primary} strokeWidth={3} />
            <View style={styles.pointText}>
              <AppText variant="label">{t(`fortune.consent.points.${point}.title`)}</AppText>
              <AppText variant="bodySmall" color="textSecondary">
                {t(`fortune.consent.points.${point}.text`)}
              </AppText>
            </View>
          </View>
        ))}
      </Card>
      <ListRow
        icon={Shield}
        title={t('fortune.consent.privacyPolicy')}
        onPress={() => navigation.navigate('LegalDocument', { document: 'privacy' })}
      />
      <AppText variant="bodySmall" color="textSecondary">
        {t('fortune.entertainmentNotice')}
      </AppText>
      <Button label={t('fortune.consent.decline')} variant="text" onPress={navigation.goBack} />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  points: { gap: spacing.md },
  point: { flexDirection: 'row', gap: spacing.md },
  pointText: { flex: 1 },
});
