import {
  createContext,
  use,
  useCallback,
  useEffect,
  useId,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ConfirmDialog, type Confirmation, type ConfirmOptions } from './ConfirmDialog';

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface HostRegistry {
  confirmation: Confirmation | null;
  activeHostId: string | undefined;
  /** Returns the function that unregisters `hostId`. */
  registerHost: (hostId: string) => () => void;
}

const ConfirmContext = createContext<Confirm | null>(null);
const HostRegistryContext = createContext<HostRegistry | null>(null);

/**
 * iOS cannot present a `Modal` while a sibling one is open or closing, so the dialog is a plain
 * overlay. The most recently opened `Sheet` hosts it; with no sheet open, this provider does.
 */
export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const [hostIds, setHostIds] = useState<string[]>([]);
  const activeHostId = hostIds.at(-1);

  const confirm = useCallback<Confirm>((options) => {
    Keyboard.dismiss();
    return new Promise((resolvePromise) => {
      const request: Confirmation = {
        ...options,
        resolve: (isConfirmed) => {
          setConfirmation((current) => (current === request ? null : current));
          resolvePromise(isConfirmed);
        },
      };
      setConfirmation(request);
    });
  }, []);

  // A confirmation that is replaced before it is answered resolves to false.
  useEffect(() => () => confirmation?.resolve(false), [confirmation]);

  const registerHost = useCallback((hostId: string) => {
    setHostIds((ids) => [...ids, hostId]);
    return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
  }, []);

  const hostRegistry = useMemo(
    () => ({ confirmation, activeHostId, registerHost }),
    [confirmation, activeHostId, registerHost],
  );
  const isHostedHere = confirmation !== null && activeHostId === undefined;

  return (
    <ConfirmContext value={confirm}>
      <HostRegistryContext value={hostRegistry}>
        <View aria-hidden={isHostedHere} collapsable={false} style={styles.content}>
          {children}
        </View>
        {isHostedHere && <ConfirmDialog {...confirmation} />}
      </HostRegistryContext>
    </ConfirmContext>
  );
}

/** Returns a function that opens the dialog and resolves to whether the user confirmed. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a ConfirmProvider ancestor.');
  return confirm;
}

/** Registers a modal as a dialog host while `isOpen`, and returns the confirmation it must render. */
export function useHostedConfirmation(isOpen: boolean): Confirmation | null {
  const hostId = useId();
  const hostRegistry = use(HostRegistryContext);
  if (!hostRegistry) throw new Error('useHostedConfirmation requires a ConfirmProvider ancestor.');
  const { confirmation, activeHostId, registerHost } = hostRegistry;

  useEffect(() => (isOpen ? registerHost(hostId) : undefined), [isOpen, hostId, registerHost]);

  return activeHostId === hostId ? confirmation : null;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
