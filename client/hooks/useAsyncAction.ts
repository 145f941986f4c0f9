import { useRef, useState } from "react";

import { getErrorMessage } from "@/lib/errorMessages";

export interface AsyncAction<Arguments extends unknown[]> {
  /** Never rejects. A call made while another is pending is ignored. */
  runAction: (...actionArguments: Arguments) => Promise<void>;
  isPending: boolean;
  /** The rejection of the last call, or null. */
  error: unknown;
  /** Text for the driver that describes `error`, or null. */
  errorMessage: string | null;
  clearError: () => void;
}

export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => unknown,
): AsyncAction<Arguments> {
  // The second press of a double tap can arrive before `isPending` has rendered.
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function runAction(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await action(...actionArguments);
    } catch (actionError) {
      setError(actionError);
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return {
    runAction,
    isPending,
    error,
    errorMessage: error === null ? null : getErrorMessage(error),
    clearError: () => setError(null),
  };
}
