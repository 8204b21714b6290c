import type { ReactNode } from 'react';

import { ScreenFrame, type ScreenProps } from './ScreenFrame';

/** A screen without a header. */
export function Screen(props: ScreenProps): ReactNode {
  return <ScreenFrame {...props} />;
}
