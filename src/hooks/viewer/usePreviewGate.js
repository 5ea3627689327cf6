import { useEffect, useState } from 'react';

// Bounds the wait for a preview that is not cached or does not decode.
const PREVIEW_TIMEOUT_MS = 1000;

/** Defers heavy work: `isOpen` turns true on `openGate()`, or at once if there is no preview. */
export function usePreviewGate(hasPreview) {
  const [isOpen, setIsOpen] = useState(!hasPreview);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsOpen(true), PREVIEW_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return { isOpen, openGate: () => setIsOpen(true) };
}
