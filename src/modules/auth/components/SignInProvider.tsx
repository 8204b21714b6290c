import { createContext, type ReactNode, useContext, useMemo, useRef } from 'react';
import { useStore } from 'react-redux';

import { navigationRef } from '@/lib/navigation';
import type { RootState } from '@/lib/redux';
import { selectMember, selectRefusedSession } from '@/lib/session';

import { closeAuthScreens } from '../services/closeAuthScreens';

interface SignInFlow {
  requireMember(action?: () => void): void;
  /** Opens sign-in for someone who already has an account. */
  openSignIn(): void;
  finishSignIn(): void;
}

const SignInContext = createContext<SignInFlow | null>(null);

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
      openSignIn() {
        deferredAction.current = undefined;
        navigationRef.navigate('SignIn');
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
