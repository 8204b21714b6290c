import { ScreenFrame, type ScreenProps } from './ScreenFrame';

/** A screen without a header. */
export function Screen(props: ScreenProps) {
  return <ScreenFrame {...props} />;
}
