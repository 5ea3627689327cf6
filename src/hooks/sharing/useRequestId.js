import { useCallback, useRef } from 'react';
import { useServices } from '../useServices';

/**
 * Returns idempotency ids: `getRequestId(content)` stays the same for the same `content` until
 * `resetRequestId()`, so that a retry after a lost response has no second effect.
 */
export function useRequestId() {
  const { crypto } = useServices();
  const requestRef = useRef(null);

  function getRequestId(content) {
    if (requestRef.current?.content !== content) {
      requestRef.current = { content, id: crypto.createId() };
    }
    return requestRef.current.id;
  }

  const resetRequestId = useCallback(() => {
    requestRef.current = null;
  }, []);

  return { getRequestId, resetRequestId };
}
