export { useIsSuspended, useMember, useMemberRefresh } from './hooks';
export { isAccountChange, startSessionListeners } from './sessionListeners';
export * from './sessionSlice';
export { readSession } from './sessionStorage';
export { loadSession, startSession } from './sessionThunks';
