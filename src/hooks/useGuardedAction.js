import { useRef, useState } from 'react';

import { logError } from '../utils/logError';

/**
 * Wraps an async `action` so that calls are ignored while one is pending.
 * `runAction` never rejects: a failure is logged, sets `hasFailed` and calls `onError`.
 */
export function useGuardedAction(action, { onError } = {}) {
  // State updates are asynchronous, so only a ref stops a second tap in the same frame.
  const isPendingRef = useRef(false);
  const [status, setStatus] = useState('idle');

  async function runAction(...parameters) {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setStatus('pending');
    try {
      await action(...parameters);
      setStatus('idle');
    } catch (error) {
      logError('User action', error);
      setStatus('failed');
      onError?.(error);
    } finally {
      isPendingRef.current = false;
    }
  }

  return { runAction, isPending: status === 'pending', hasFailed: status === 'failed' };
}
