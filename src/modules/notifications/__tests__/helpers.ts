import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Replaces the AppState mock with one that has listeners, and returns a function that calls them. */
export function setUpAppState() {
  const listeners = new Set();
  beforeEach(() => {
    listeners.clear();
    AppState.addEventListener.mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  });
  return (status) => act(async () => listeners.forEach((listener) => listener(status)));
}

export function grantPermission(app) {
  app.services.notificationPresenter.isPermissionGranted = true;
}

export function getDisplayedNotifications(app) {
  return app.services.notificationPresenter.displayedNotifications;
}
