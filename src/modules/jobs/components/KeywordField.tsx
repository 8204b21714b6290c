import { type ReactNode, useEffect, useState } from 'react';

import { SearchField } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { normalizeText } from '@/lib/text';

import { useJobFilters } from '../hooks/useJobFilters';
import { MAX_KEYWORD_LENGTH } from '../services/jobFilters';

const DEBOUNCE_MS = 350;

/** Holds the typed text itself, so that a keystroke renders nothing outside this field. */
export function KeywordField(): ReactNode {
  const { t } = useTranslation();
  const { filters, changeFilters } = useJobFilters();
  const [text, setText] = useState(filters.keyword);
  const [appliedKeyword, setAppliedKeyword] = useState(filters.keyword);
  const keyword = normalizeText(text);

  // "Clear filters" changes the keyword from outside.
  if (filters.keyword !== appliedKeyword) {
    setAppliedKeyword(filters.keyword);
    if (filters.keyword === '' && keyword === appliedKeyword) setText('');
  }

  useEffect(() => {
    if (keyword === appliedKeyword) return;
    const timeoutId = setTimeout(() => changeFilters({ keyword }), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [appliedKeyword, changeFilters, keyword]);

  return (
    <SearchField
      placeholder={t('jobs.filters.keyword')}
      value={text}
      maxLength={MAX_KEYWORD_LENGTH}
      onChangeText={setText}
      onSubmitEditing={() => changeFilters({ keyword })}
      testID="jobs-keyword"
    />
  );
}
