import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/lib/i18n';
import { sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ScreenFrame, type TitledScreenProps } from './ScreenFrame';

interface DetailScreenProps extends TitledScreenProps {
  /** Defaults to `navigation.goBack`. */
  onBack?: () => void;
}

/** A stack screen with a back button, which is omitted when there is no previous screen. */
export function DetailScreen({
  title,
  actions,
  onBack,
  ...frameProps
}: DetailScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const titleBar = (
    <View style={styles.titleBar}>
      <View style={styles.buttons}>
        {(onBack || navigation.canGoBack()) && (
          <IconButton
            icon={ChevronLeft}
            color="primary"
            label={t('common.back')}
            onPress={onBack ?? navigation.goBack}
            testID="header-back"
          />
        )}
      </View>
      <AppText
        role="heading"
        variant="heading"
        align="center"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.buttons}>{actions}</View>
    </View>
  );

  return <ScreenFrame titleBar={titleBar} {...frameProps} />;
}

const styles = StyleSheet.create({
  titleBar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: spacing.sm,
  },
  buttons: { flexDirection: 'row', alignItems: 'center', minWidth: sizes.touchTarget },
  title: { flex: 1 },
});
