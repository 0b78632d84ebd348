import { useCallback, useLayoutEffect, useRef } from 'react';

/** An event handler with a constant identity that calls the latest `callback`, so memoised children do not re-render. */
export function useStableCallback<Args extends unknown[]>(callback: (...args: Args) => void): (...args: Args) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args: Args) => callbackRef.current(...args), []);
}
