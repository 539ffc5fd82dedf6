import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { startScheduler } from './scheduler';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('runs at the start, once for a burst of changes, and on a poll, until it is stopped', async () => {
  const sync = vi.fn(async () => {});
  const scheduler = startScheduler(sync);
  await vi.advanceTimersByTimeAsync(0);
  for (let count = 0; count < 5; count++) scheduler.soon();
  await vi.advanceTimersByTimeAsync(1000);
  expect(sync).toHaveBeenCalledTimes(2);
  await vi.advanceTimersByTimeAsync(20_000);
  expect(sync).toHaveBeenCalledTimes(3);
  scheduler.stop();
  scheduler.now();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(sync).toHaveBeenCalledTimes(3);
});

test('a change during a run is sent straight after it, never beside it', async () => {
  const sync = vi.fn(() => new Promise<void>((resolve) => setTimeout(resolve, 5000)));
  const scheduler = startScheduler(sync);
  await vi.advanceTimersByTimeAsync(1000);
  scheduler.now();
  await vi.advanceTimersByTimeAsync(3000);
  expect(sync).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(2000);
  expect(sync).toHaveBeenCalledTimes(2);
});

test('backs off to at most 15 s while the server is away, and a reconnection cuts the wait short', async () => {
  const times: number[] = [];
  const scheduler = startScheduler(async () => {
    times.push(Date.now());
    throw new Error('Unreachable');
  });
  await vi.advanceTimersByTimeAsync(3_600_000);
  const gaps = times.slice(1).map((time, index) => time - times[index]);
  expect(gaps[0]).toBeLessThanOrEqual(1000);
  expect(gaps.at(-1)).toBeGreaterThan(10_000);
  expect(Math.max(...gaps)).toBeLessThanOrEqual(15_000);

  scheduler.now();
  await vi.advanceTimersByTimeAsync(0);
  expect(times.at(-1)).toBe(Date.now());
});
