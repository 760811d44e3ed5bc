import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

export interface Task<Input, Result> {
  /** Does nothing while the task is already running, so that a double tap acts once. */
  run(input: Input): void;
  isRunning: boolean;
  result: Result | undefined;
  error: Error | null;
  reset(): void;
}

/** Something that a press starts, and that takes time or can fail. */
export function useTask<Input = void, Result = void>(
  work: (input: Input) => Promise<Result>,
  onError?: (error: Error) => void,
): Task<Input, Result> {
  const isBusy = useRef(false);
  const { mutate, isPending, data, error, reset } = useMutation({
    mutationFn: work,
    onError,
    onSettled: () => {
      isBusy.current = false;
    },
  });
  const run = (input: Input): void => {
    if (isBusy.current) return;
    isBusy.current = true;
    mutate(input);
  };
  return { run, isRunning: isPending, result: data, error, reset };
}
