import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/lib/i18n';
import { colors, iconSizes, radii, spacing } from '@/theme';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { IconButton } from './IconButton';

interface SearchFieldProps extends AppTextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
}

export function SearchField(inputProps: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value, placeholder, onChangeText } = inputProps;

  return (
    <View style={styles.box}>
      <Search size={iconSizes.md} color={colors.textSecondary} />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          color="textSecondary"
          label={t('common.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
});
