import { RequestError } from './RequestError';

const DEFAULT_TIMEOUT_MS = 8000;

export interface TimeoutOptions {
  /** @default 8000 */
  timeoutMs?: number;
  signal?: AbortSignal;
}

/**
 * Rejects with the code `timeout` or `canceled` without waiting for `runTask` to react. The signal
 * that `runTask` receives is aborted on every outcome, which releases an unread response.
 */
export async function runWithTimeout<Result>(
  runTask: (signal: AbortSignal) => Promise<Result>,
  { timeoutMs = DEFAULT_TIMEOUT_MS, signal }: TimeoutOptions = {},
): Promise<Result> {
  if (signal?.aborted) throw createCancellationError();

  let interrupt: (error: RequestError) => void;
  const interruption = new Promise<never>((_resolve, reject) => {
    interrupt = reject;
  });
  const timer = setTimeout(() => {
    interrupt(new RequestError('timeout', `The server did not answer in ${timeoutMs / 1000} s.`));
  }, timeoutMs);
  const handleAbort = (): void => interrupt(createCancellationError());
  signal?.addEventListener('abort', handleAbort);

  const taskController = new AbortController();
  try {
    return await Promise.race([interruption, runTask(taskController.signal)]);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', handleAbort);
    taskController.abort();
  }
}

function createCancellationError(): RequestError {
  return new RequestError('canceled', 'The request was canceled.');
}
