import { useCallback, useState } from 'react';

/** Holds the subject of a sheet. `target` outlasts `close`, for the closing animation. */
export function useSheetTarget() {
  const [state, setState] = useState({ isOpen: false, target: null });
  const open = useCallback((target) => setState({ isOpen: true, target }), []);
  const close = useCallback(() => setState((current) => ({ ...current, isOpen: false })), []);
  return { ...state, open, close };
}
