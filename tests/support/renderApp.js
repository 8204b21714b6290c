import { act, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/App';
import { storedLanguagePreference } from '@/lib/i18n/language';
import { navigationRef } from '@/lib/navigation';

import { createTestDevice } from './createTestDevice';

/**
 * Renders the whole app on a test device, which it returns with functions that drive the app.
 * `prepare(app)` runs before the first render, and `route` is a `[name, params]` pair to open.
 */
export async function renderApp({
  account = 'member',
  language = 'en',
  server,
  prepare,
  route,
  children,
} = {}) {
  const app = Object.assign(createTestDevice(server), {
    navigate: (...destination) => act(async () => navigationRef.navigate(...destination)),
    goBack: () => act(async () => navigationRef.goBack()),
    getCurrentRoute: () => navigationRef.getCurrentRoute(),
    setOnline: (isOnline) => act(async () => app.services.connectivity.setOnline(isOnline)),
    /** Unmounts the app and starts it again from what it has stored. */
    async restart() {
      await screen.unmountAsync();
      await launchApp();
    },
  });

  async function launchApp() {
    render(<App services={app.services}>{children}</App>);
    await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  }

  // Responses, socket events and navigation timers update the whole app outside any act() call.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await storedLanguagePreference.write(language);
  await app.storeAccount(account);
  await prepare?.(app);
  await launchApp();
  if (route) await app.navigate(...route);
  return app;
}
