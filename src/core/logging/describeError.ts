import { getErrorCode } from '../errors';
import { MAX_STACK_FRAME_COUNT, type LogEntry } from './LogEntry';

/** Matches `at name (location:line:column)` and `at location:line:column`, of Hermes and V8. */
const STACK_FRAME_PATTERN = /^ +at (?:(?:async |new )?([\w$.<>]{1,64}) )?.*:(\d+:\d+)\)?$/;

/**
 * The parts of `error` that come from the program rather than from its data. The message and the
 * frames' locations are left out: they can hold a secret, a URL, an item name or a coordinate.
 */
export function describeError(error: unknown): LogEntry['fields'] {
  const { name, message, stack } = Object(error) as Partial<Error>;
  return {
    errorName: stack === undefined ? typeof error : name,
    errorCode: getErrorCode(error) ?? undefined,
    // A stack starts with the message, whose lines could look like frames.
    stackFrames: parseStackFrames(String(stack).replace(String(message), '')),
  };
}

/** Returns `name@line:column`, the form that a source map resolves. */
function parseStackFrames(stack: string): string[] {
  return stack
    .split('\n')
    .map((line) => STACK_FRAME_PATTERN.exec(line))
    .filter((match) => match !== null)
    .slice(0, MAX_STACK_FRAME_COUNT)
    .map(([, functionName = '', position]) => `${functionName}@${position}`);
}
