import { CommonActions } from '@react-navigation/native';
import { createContext, type ReactNode, useContext, useMemo, useRef } from 'react';
import { useStore } from 'react-redux';

import { navigationRef } from '@/lib/navigation';
import type { RootState } from '@/lib/redux';
import { selectMember, selectRefusedSession } from '@/lib/session';

import type { AuthRoutes } from '../routes';

interface SignInFlow {
  requireMember(action?: () => void): void;
  finishSignIn(): void;
}

const AUTH_ROUTE_NAMES: string[] = [
  'AgeGate',
  'TermsConsent',
  'ChooseNickname',
  'SaveRecoveryCode',
  'SignIn',
] satisfies (keyof AuthRoutes)[];

const SignInContext = createContext<SignInFlow | null>(null);

/** Removes the onboarding screens from the stack and, if given, pushes `nextRouteName`. */
export function closeAuthScreens(nextRouteName?: keyof AuthRoutes): void {
  const stackRoutes = navigationRef.getRootState()?.routes ?? [];
  const otherRoutes = stackRoutes.filter(({ name }) => !AUTH_ROUTE_NAMES.includes(name));
  const routes = [
    ...(otherRoutes.length > 0 ? otherRoutes : [{ name: 'Tabs' }]),
    ...(nextRouteName ? [{ name: nextRouteName }] : []),
  ];
  navigationRef.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
}

/** Holds the action that a visitor attempted until they have signed in. */
export function SignInProvider({ children }: { children: ReactNode }): ReactNode {
  const store = useStore<RootState>();
  const deferredAction = useRef<() => void>(undefined);

  const flow = useMemo<SignInFlow>(
    () => ({
      requireMember(action) {
        if (selectMember(store.getState())) {
          action?.();
          return;
        }
        deferredAction.current = action;
        navigationRef.navigate(selectRefusedSession(store.getState()) ? 'SignIn' : 'AgeGate');
      },
      finishSignIn() {
        closeAuthScreens();
        deferredAction.current?.();
        deferredAction.current = undefined;
      },
    }),
    [store],
  );

  return <SignInContext value={flow}>{children}</SignInContext>;
}

export function useSignInFlow(): SignInFlow {
  const flow = useContext(SignInContext);
  if (!flow) throw new Error('SignInProvider is missing above this component');
  return flow;
}

/** Returns a stable function that runs `action` now for a member, and after sign-in for a visitor. */
export function useRequireMember(): SignInFlow['requireMember'] {
  return useSignInFlow().requireMember;
}
