import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';

import { fontFamily } from '@/theme';

const FONT_URLS = { 400: Nunito_400Regular, 600: Nunito_600SemiBold, 700: Nunito_700Bold };

/** Registers the weighted family that the expo-font plugin embeds in a phone build. */
export function loadBrowserFonts(): void {
  for (const [weight, url] of Object.entries(FONT_URLS)) {
    document.fonts.add(new FontFace(fontFamily, `url("${url}")`, { weight }));
  }
  const hangulSource =
    'local("Noto Sans CJK KR"), local("AppleSDGothicNeo-Regular"), local("Malgun Gothic")';
  const boldHangulSource =
    'local("Noto Sans CJK KR Bold"), local("AppleSDGothicNeo-Bold"), local("Malgun Gothic Bold")';
  // A browser's default fallback is a serif font; a phone's is not.
  for (const weight of Object.keys(FONT_URLS)) {
    const source = weight === '400' ? hangulSource : boldHangulSource;
    document.fonts.add(
      new FontFace(fontFamily, source, { weight, unicodeRange: 'U+1100-11FF, U+2E80-D7FF' }),
    );
  }
}
