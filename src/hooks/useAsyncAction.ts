import { useRef, useState } from 'react';

interface AsyncAction<Arguments extends unknown[]> {
  run: (...actionArguments: Arguments) => void;
  isPending: boolean;
  /** The rejection of the latest run, or undefined. */
  error: unknown;
  clearError: () => void;
}

/** Tracks one run of `action` at a time: `run` does nothing while a run is pending. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  // A ref, because a second tap can arrive before the pending state renders.
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>();

  function run(...actionArguments: Arguments) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    setError(undefined);
    void action(...actionArguments)
      .catch(setError)
      .finally(() => {
        isRunningRef.current = false;
        setIsPending(false);
      });
  }

  return { run, isPending, error, clearError: () => setError(undefined) };
}
