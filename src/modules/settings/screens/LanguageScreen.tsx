import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { AppText, DetailScreen, ListRow, Touchable, useToast } from '@/components/ui';
import { useLanguagePreference, useTranslation } from '@/lib/i18n';
import { colors, iconSizes } from '@/theme';

const PREFERENCES = ['device', 'ko', 'en'] as const;

export function LanguageScreen(): ReactNode {
  const { t } = useTranslation();
  const { preference, setPreference } = useLanguagePreference();
  const showToast = useToast();
  const showWriteError = () => showToast({ message: t('common.apiErrors.storage_failed') });

  return (
    <DetailScreen title={t('settings.language.title')} scrollable>
      {PREFERENCES.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === preference}
          onPress={() => setPreference(option).catch(showWriteError)}
        >
          <ListRow
            title={t(`settings.language.${option}`)}
            trailing={option === preference && <Check size={iconSizes.lg} color={colors.primary} />}
          />
        </Touchable>
      ))}
      <AppText variant="bodySmall" color="textSecondary">
        {t('settings.language.hint')}
      </AppText>
    </DetailScreen>
  );
}
