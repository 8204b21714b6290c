import { api } from '@/lib/api';
import { useAppSelector } from '@/lib/redux';

import { selectMember, type SessionMember } from './sessionSlice';

const SUSPENSION_POLLING_INTERVAL_MS = 60_000;

/** Returns the signed-in member, or null for a visitor. */
export function useMember(): SessionMember | null {
  return useAppSelector(selectMember);
}

export function useIsSuspended(): boolean {
  return useAppSelector((state) => selectMember(state)?.status === 'suspended');
}

/** Fetches `GET /me` on launch, resume and reconnection, and periodically during a suspension. */
export function useMemberRefresh(): void {
  const member = useMember();
  api.endpoints.getMe.useQuerySubscription(undefined, {
    skip: member === null,
    pollingInterval: member?.status === 'suspended' ? SUSPENSION_POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });
}
