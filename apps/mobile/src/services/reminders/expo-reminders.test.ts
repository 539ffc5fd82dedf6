import { HOUR_MS } from '@mbt/domain';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createExpoReminders } from './expo-reminders';
import { createPhone } from './testing/notifications-stand-in';

// The library's enums come with a re-export from Expo's core, which loads only on a phone.
vi.mock('expo', () => ({}));
vi.mock('expo-modules-core', () => ({}));

beforeEach(() => void vi.useFakeTimers({ now: new Date('2027-01-06T12:00:00.100Z') }));
afterEach(() => void vi.useRealTimers());

const fromNow = (ms: number) => new Date(Date.now() + ms);

describe.each(['ios', 'android'] as const)('on %s', (os) => {
  const startApp = (phone) => createExpoReminders(async () => phone.api, os);

  async function allowed() {
    const phone = createPhone(os);
    const reminders = startApp(phone);
    await reminders.requestPermission();
    const wait = async (ms: number) => {
      vi.advanceTimersByTime(ms);
      await phone.deliverDue();
      return phone.shown.map(({ content }) => content.body);
    };
    return { phone, reminders, wait };
  }

  test('the library is loaded on first use, and once', async () => {
    const load = vi.fn(async () => createPhone(os).api);
    const reminders = createExpoReminders(load, os);
    expect(load).not.toHaveBeenCalled();
    await Promise.all([reminders.permission(), reminders.pending()]);
    expect(load).toHaveBeenCalledOnce();
  });

  test.each(['granted', 'denied'] as const)('permission can be asked for, and is then %s', async (answer) => {
    const reminders = startApp(createPhone(os, answer));
    expect(await reminders.permission()).toBe('askable');
    expect(await reminders.requestPermission()).toBe(answer);
    expect(await reminders.permission()).toBe(answer);
  });

  test('a reminder is shown at its time, with the app open', async () => {
    const { phone, reminders, wait } = await allowed();
    await reminders.schedule('a', fromNow(HOUR_MS), 'Use it');
    expect(await startApp(phone).pending()).toEqual(['a']);
    expect(await wait(HOUR_MS - 1000)).toEqual([]);
    expect(await wait(1000)).toEqual(['Use it']);
    expect(await reminders.pending()).toEqual([]);
  });

  test.each([-HOUR_MS, 0, 500])('one due in %i ms is shown at once, in place of the pending one', async (ms) => {
    const { reminders, wait } = await allowed();
    await reminders.schedule('a', fromNow(HOUR_MS), 'Old');
    await reminders.schedule('a', fromNow(ms), 'New');
    expect(await wait(0)).toEqual(['New']);
    expect(await wait(HOUR_MS)).toEqual(['New']);
  });

  test('cancelling one leaves the others', async () => {
    const { reminders, wait } = await allowed();
    await reminders.schedule('a', fromNow(HOUR_MS), 'A');
    await reminders.schedule('b', fromNow(HOUR_MS), 'B');
    await reminders.cancel('a');
    expect(await wait(HOUR_MS)).toEqual(['B']);
  });

  test('a tap is reported once, whether it started the app or not', async () => {
    const { phone, reminders } = await allowed();
    await reminders.schedule('a', fromNow(0), 'A');
    await reminders.schedule('b', fromNow(0), 'B');
    const opened = [];
    const listen = async () => {
      const stop = startApp(phone).onOpen((id) => opened.push(id));
      await vi.runAllTimersAsync();
      return stop;
    };

    phone.tap(phone.shown[0]);
    const stop = await listen();
    phone.tap(phone.shown[1]);
    stop();
    await listen();
    expect(opened).toEqual(['a', 'b']);
  });
});

test('on Android, reminders go to a channel that shows them on screen', async () => {
  const phone = createPhone('android');
  const reminders = createExpoReminders(async () => phone.api, 'android');
  await reminders.requestPermission();
  await reminders.schedule('now', fromNow(0), '');
  await reminders.schedule('later', fromNow(HOUR_MS), '');
  vi.advanceTimersByTime(HOUR_MS);
  await phone.deliverDue();
  const channel = { name: 'Free bet reminders', importance: phone.api.AndroidImportance.HIGH };
  expect(phone.shown.map(({ trigger }) => phone.channels.get(trigger.channelId))).toEqual([channel, channel]);
});
