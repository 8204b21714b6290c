import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { MAX_KEYWORD_LENGTH, normalizeText } from '@/lib/text';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { SearchField } from './ui';

interface KeywordFieldProps {
  placeholder: string;
  defaultKeyword?: string;
  /** Receives the trimmed text on mount and whenever typing pauses. */
  onChangeKeyword: (keyword: string) => void;
  autoFocus?: boolean;
  testID?: string;
}

/** Holds the typed text itself, so that a keystroke renders nothing outside this field. */
export function KeywordField({
  defaultKeyword = '',
  onChangeKeyword,
  ...fieldProps
}: KeywordFieldProps): ReactNode {
  const [text, setText] = useState(defaultKeyword);
  const keyword = useDebouncedValue(normalizeText(text));
  const reportKeyword = useEffectEvent(onChangeKeyword);

  useEffect(() => {
    reportKeyword(keyword);
  }, [keyword]);

  return (
    <SearchField
      value={text}
      maxLength={MAX_KEYWORD_LENGTH}
      onChangeText={setText}
      {...fieldProps}
    />
  );
}
