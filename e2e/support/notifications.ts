import type { Page } from '@playwright/test';

declare global {
  interface Window {
    shownNotifications: Notification[];
    reportNotification(body: string): Promise<void>;
  }
}

/**
 * Records the page's notifications, across reloads. No test can tap the browser's permission prompt or its
 * notification tray, so this stands in for both: the permission is undecided until the app asks, and is then `answer`.
 */
export async function watchNotifications(page: Page, answer: NotificationPermission = 'granted') {
  const shown: string[] = [];
  await page.exposeFunction('reportNotification', (body: string) => void shown.push(body));
  await page.addInitScript((answer) => {
    window.shownNotifications = [];
    window.Notification = new Proxy(Notification, {
      construct(Real, [title, options]) {
        const notification = new Real(title, options);
        window.shownNotifications.push(notification);
        void window.reportNotification(notification.body);
        return notification;
      },
      get(Real, key) {
        if (key === 'permission') return localStorage.getItem('notificationAnswer') ?? 'default';
        if (key === 'requestPermission') return async () => localStorage.setItem('notificationAnswer', answer);
        return Reflect.get(Real, key);
      },
    });
  }, answer);
  return {
    shown,
    permission: () => page.evaluate(() => Notification.permission),
    /** How many reminders the app is holding. */
    pending: () => page.evaluate(() => JSON.parse(localStorage.getItem('pendingReminders') ?? '[]').length),
    tapLatest: () => page.evaluate(() => window.shownNotifications.at(-1)?.dispatchEvent(new Event('click'))),
  };
}
