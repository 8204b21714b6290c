import { skipToken } from '@reduxjs/toolkit/query';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, FormTextField, Touchable } from '@/components/ui';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useServerQuery } from '@/lib/server-data';
import { hasLengthBetween, MAX_KEYWORD_LENGTH } from '@/lib/text';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { colors, iconSizes, radii, spacing } from '@/theme';

import type { PostForm } from '../../hooks/usePostForm';

const SUGGESTION_COUNT = 4;

interface SiteNameFieldProps {
  form: PostForm;
  label: string;
  /** A prefilled name that comes from the work log. */
  privateSiteName?: string;
}

/** Requests suggestions only for typed text, so a prefilled or restored name stays on the phone. */
export function SiteNameField({ form, label, privateSiteName }: SiteNameFieldProps): ReactNode {
  const { t } = useTranslation();
  const siteName = useWatch({ control: form.control, name: 'siteName' });
  const [typedText, setTypedText] = useState('');
  const keyword = useDebouncedValue(typedText.trim());
  const shouldSuggest = typedText !== '' && hasLengthBetween(keyword, 1, MAX_KEYWORD_LENGTH);
  const { data } = useServerQuery(
    api.endpoints.listSites,
    shouldSuggest ? { q: keyword, limit: SUGGESTION_COUNT } : skipToken,
  );
  const sites = data?.items ?? [];

  function selectSite(name: string): void {
    form.setValue('siteName', name, { shouldDirty: true, shouldValidate: true });
    setTypedText('');
  }

  return (
    <View style={styles.field}>
      <FormTextField
        control={form.control}
        name="siteName"
        label={label}
        placeholder={t('community.composer.sitePlaceholder')}
        hint={siteName === privateSiteName ? t('community.composer.privateSiteHint') : undefined}
        autoCorrect={false}
        onChangeText={setTypedText}
        testID="composer-site"
      />
      {sites.length > 0 && (
        <Card variant="outline" padding="none" style={styles.suggestions} testID="site-suggestions">
          {sites.map((site) => (
            <Touchable
              key={site.id}
              onPress={() => selectSite(site.name)}
              style={styles.suggestion}
            >
              <MapPin size={iconSizes.sm} color={colors.primary} />
              <AppText style={styles.siteName}>{site.name}</AppText>
              <AppText variant="caption" color="textSecondary">
                {t('community.composer.reviewCount', { count: site.reviewCount })}
              </AppText>
            </Touchable>
          ))}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  suggestions: { gap: 0, borderRadius: radii.control },
  suggestion: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  siteName: { flex: 1 },
});
