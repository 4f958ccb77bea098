import * as v from 'valibot';

import { getErrorCode } from '../errors';
import { MAX_STACK_FRAME_COUNT, type LogEntry } from './LogEntry';

const ErrorSchema = v.object({ name: v.string(), message: v.string(), stack: v.string() });

/** Matches `at name (location:line:column)` and `at location:line:column`, of Hermes and V8. */
const STACK_FRAME_PATTERN = /^ +at (?:(?:async |new )?([\w$.<>]{1,64}) )?.*:(\d+:\d+)\)?$/;

/**
 * The parts of `error` that come from the program rather than from its data. The message and the
 * frames' locations are left out: they can hold a secret, a URL, an item name or a coordinate.
 */
export function describeError(error: unknown): LogEntry['fields'] {
  const errorCode = getErrorCode(error) ?? undefined;
  if (!v.is(ErrorSchema, error)) return { errorName: typeof error, errorCode };
  // A stack starts with the message, whose lines could look like frames.
  const stackFrames = parseStackFrames(error.stack.replace(error.message, ''));
  return { errorName: error.name, errorCode, stackFrames };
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
