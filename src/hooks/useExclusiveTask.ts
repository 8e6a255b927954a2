import { useRef } from 'react';

/** Returns a function that runs `task`, and ignores calls while a previous one is still running. */
export function useExclusiveTask<Arguments extends unknown[]>(
  task: (...taskArguments: Arguments) => Promise<void>,
) {
  // A ref, because a second press can arrive before the next render.
  const isRunningRef = useRef(false);

  return async function runTask(...taskArguments: Arguments) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    try {
      await task(...taskArguments);
    } finally {
      isRunningRef.current = false;
    }
  };
}
