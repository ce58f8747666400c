import { useRef, useState } from 'react';

import { showErrorToast } from '../stores/toastStore';

/** Ignores calls while the promise that `action` returned is pending, and shows its rejection as a toast. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => unknown,
): { runAction(...actionArguments: Arguments): void; isPending: boolean } {
  // The ref also blocks a second call in the same frame, before the state has been rendered.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function updatePending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function runAction(...actionArguments: Arguments): void {
    if (isPendingRef.current) return;
    const result = action(...actionArguments);
    if (typeof (result as Partial<Promise<unknown>> | undefined)?.then !== 'function') return;
    updatePending(true);
    void (result as Promise<unknown>).catch(showErrorToast).finally(() => updatePending(false));
  }

  return { runAction, isPending };
}
