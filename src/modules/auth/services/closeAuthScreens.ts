import { CommonActions } from '@react-navigation/native';

import { navigationRef } from '@/lib/navigation';

import type { AuthRoutes } from '../routes';

type ResetState = Parameters<typeof CommonActions.reset>[0];

const AUTH_ROUTE_NAMES: string[] = [
  'AgeGate',
  'TermsConsent',
  'ChooseNickname',
  'SaveRecoveryCode',
  'SignIn',
] satisfies (keyof AuthRoutes)[];

/** Removes the onboarding screens from the stack and, if given, pushes `nextRouteName`. */
export function closeAuthScreens(nextRouteName?: keyof AuthRoutes): void {
  const stackRoutes = navigationRef.getRootState()?.routes ?? [];
  const otherRoutes = stackRoutes.filter(({ name }) => !AUTH_ROUTE_NAMES.includes(name));
  const routes = [
    ...(otherRoutes.length > 0 ? otherRoutes : [{ name: 'Tabs' }]),
    ...(nextRouteName ? [{ name: nextRouteName }] : []),
  ];
  // The router accepts mounted and new routes in one state, but its types describe no such mix.
  navigationRef.dispatch(CommonActions.reset({ index: routes.length - 1, routes } as ResetState));
}
