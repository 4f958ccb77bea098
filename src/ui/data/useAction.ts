import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

export interface Action<Input, Result> {
  /** Ignored while an earlier call is pending, so a double tap acts once. */
  run: (input: Input) => void;
  isPending: boolean;
  result: Result | undefined;
  error: Error | null;
  reset: () => void;
}

/**
 * An operation that the user starts. The screen must show `error`. `onSuccess` is called only if
 * the component is still mounted, so it can navigate safely.
 */
export function useAction<Result, Input = void>(
  performAction: (input: Input) => Promise<Result>,
  onSuccess?: (result: Result) => void,
): Action<Input, Result> {
  const isRunning = useRef(false);
  const { mutate, isPending, data, error, reset } = useMutation({
    mutationFn: (input: Input) => performAction(input),
    onSettled: () => {
      isRunning.current = false;
    },
  });
  function run(input: Input): void {
    if (isRunning.current) return;
    isRunning.current = true;
    mutate(input, { onSuccess: (result) => onSuccess?.(result) });
  }
  return { run, isPending, result: data, error, reset };
}
