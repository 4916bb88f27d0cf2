import { useEffect, useRef, useState } from 'react';

import { useSinglePress } from './useSinglePress';

/**
 * Runs `task` at most once at a time, and once per double tap. Unmounting aborts its `signal`.
 * `onError` is called for a rejection, unless it follows that abort.
 */
export function useExclusiveTask(
  task: (signal: AbortSignal) => Promise<void>,
  onError?: () => void,
): { isRunning: boolean; startTask: () => void } {
  const [isRunning, setIsRunning] = useState(false);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const startTask = useSinglePress(() => {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    setIsRunning(true);
    void task(controller.signal)
      .catch(() => !controller.signal.aborted && onError?.())
      .finally(() => {
        controllerRef.current = null;
        setIsRunning(false);
      });
  });

  return { isRunning, startTask };
}
