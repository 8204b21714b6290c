import { createContext, use, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { maxBarFontScale, maxFontScales, type TextVariant } from '@/theme';

export const IsInPinnedBarContext = createContext(false);

/** A region that does not scroll. Its text grows to at most `maxBarFontScale`. */
export function PinnedBar(viewProps: ViewProps): ReactNode {
  return (
    <IsInPinnedBarContext value>
      <View {...viewProps} />
    </IsInPinnedBarContext>
  );
}

export function useMaxFontScale(variant: TextVariant): number {
  const variantLimit = maxFontScales[variant];
  return use(IsInPinnedBarContext) ? Math.min(variantLimit, maxBarFontScale) : variantLimit;
}
