import { expect, test } from 'vitest';
import { redactEvent } from './redact-event';

test.each(['app:///index.android.bundle', 'app:///main.jsbundle'])('keeps the place in %s, and no text', (filename) => {
  const frames = [
    { filename, function: 'settleBet', lineno: 1, colno: 4821, vars: { event: 'Arsenal' }, context_line: 'Arsenal' },
    // On a phone the SDK gives every frame the bundle's name, even one that it read out of the message.
    { filename, function: 'Arsenal' },
    { filename: 'app:///add?event=Arsenal', function: 'open' },
  ];
  const event = redactEvent({
    type: undefined,
    level: 'fatal',
    message: 'Arsenal',
    transaction: '/bet/Arsenal',
    breadcrumbs: [{ message: 'Arsenal' }],
    request: { url: '/add?event=Arsenal', data: 'Arsenal' },
    contexts: { react: { props: 'Arsenal' } },
    exception: {
      values: [
        {
          type: 'RangeError',
          value: 'Bad note:\nArsenal@3.0/1',
          mechanism: { type: 'onerror', handled: false, data: { target: 'Arsenal' } },
          stacktrace: { frames },
        },
      ],
    },
  });

  expect(event).toEqual({
    level: 'fatal',
    exception: {
      values: [
        {
          type: 'RangeError',
          mechanism: { type: 'onerror', handled: false },
          stacktrace: { frames: [{ filename, function: 'settleBet', lineno: 1, colno: 4821 }, { filename }] },
        },
      ],
    },
  });
});
