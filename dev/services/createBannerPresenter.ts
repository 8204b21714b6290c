import type { LocalNotification, NotificationPresenter } from '@/platform';
import { colors, radii, shadows, spacing } from '@/theme';

import { createFakeNotificationPresenter } from './createFakeNotificationServices';

const BANNER_DURATION_MS = 8000;
const PERMISSION_KEY = 'hasNotificationPermission';

function createBannerContainer(): HTMLElement {
  const container = document.createElement('div');
  container.role = 'log';
  container.style.cssText = `position: fixed; inset: ${spacing.sm}px ${spacing.sm}px auto;
    z-index: 10000; display: grid; gap: ${spacing.sm}px`;
  return document.body.appendChild(container);
}

function createBanner({ channel, title, body }: LocalNotification): HTMLElement {
  const banner = document.createElement('button');
  banner.dataset.testid = 'notification-banner';
  banner.style.cssText = `display: grid; padding: ${spacing.md}px ${spacing.lg}px; border: 0;
    border-radius: ${radii.sheet}px; box-shadow: ${shadows.dialog.boxShadow}; cursor: pointer;
    background: ${colors.inverseSurface}; color: ${colors.onInverse};
    font: 14px/20px system-ui; text-align: left; white-space: pre-line`;
  for (const [tagName, text] of Object.entries({
    small: channel.name,
    strong: title,
    span: body,
  })) {
    banner.appendChild(document.createElement(tagName)).textContent = text;
  }
  return banner;
}

/** Shows notifications as banners over the browser preview. A permission request always succeeds. */
export function createBannerPresenter(): NotificationPresenter {
  const { onPress, openSystemSettings, pressNotification } = createFakeNotificationPresenter();
  const container = createBannerContainer();

  return {
    hasPermission: async () => localStorage.getItem(PERMISSION_KEY) !== null,
    async requestPermission() {
      localStorage.setItem(PERMISSION_KEY, 'true');
      return true;
    },
    openSystemSettings,
    async displayNotification(notification) {
      const banner = container.appendChild(createBanner(notification));
      banner.addEventListener('click', () => {
        banner.remove();
        pressNotification(notification);
      });
      setTimeout(() => banner.remove(), BANNER_DURATION_MS);
    },
    dismissAllNotifications: async () => container.replaceChildren(),
    onPress,
  };
}
