import { useState } from 'react';

import { useDebouncedValue } from '@/lib/useDebouncedValue';

const MAX_KEYWORD_LENGTH = 50;

interface KeywordInput {
  /** The trimmed text, once typing has paused. */
  keyword: string;
  fieldProps: { value: string; maxLength: number; onChangeText(text: string): void };
}

export function useKeywordInput(): KeywordInput {
  const [text, setText] = useState('');
  return {
    keyword: useDebouncedValue(text.trim()),
    fieldProps: { value: text, maxLength: MAX_KEYWORD_LENGTH, onChangeText: setText },
  };
}
