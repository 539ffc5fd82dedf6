import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const ERROR_CLASS = /^[A-Za-z]*(Error|Exception)$/;
const APP_BUNDLE = /^app:\/\/\/(index\.android\.bundle|main\.jsbundle|[\w-]+-[0-9a-f]{32}\.js)$/;
const FUNCTION_NAME = /^[\w$.]+$/;

/**
 * Builds a new event from the few fields that cannot hold what a user typed: the error's class and its place in the
 * code. Messages are left out, since any of them may quote a bet. A field that the SDK adds later is left out too.
 */
export function redactEvent(event: ErrorEvent): ErrorEvent {
  const { event_id, timestamp, level, platform, release, environment, sdk, debug_meta } = event;
  return {
    type: undefined,
    event_id,
    timestamp,
    level,
    platform,
    release,
    environment,
    sdk,
    debug_meta,
    exception: { values: event.exception?.values?.map(redactException) },
  };
}

function redactException({ type = '', value = '', mechanism, stacktrace }: Exception): Exception {
  const frames = stacktrace?.frames?.filter(({ filename = '' }) => APP_BUNDLE.test(filename));
  return {
    type: ERROR_CLASS.test(type) ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: frames?.length ? { frames: frames.map((frame) => redactFrame(frame, value)) } : undefined,
  };
}

function redactFrame(
  { filename, lineno, colno, in_app, function: name = '' }: StackFrame,
  message: string,
): StackFrame {
  // A stack starts with the message, and the SDK reads a line of it such as "Arsenal@3.0/1" as a frame.
  const isCode = FUNCTION_NAME.test(name) && !message.includes(name);
  return { filename, lineno, colno, in_app, function: isCode ? name : undefined };
}
