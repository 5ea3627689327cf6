import { useEffect, useState } from 'react';

// A preview that takes longer to load is not cached, so the file need not wait for it.
const LOAD_TIMEOUT_MS = 1000;
// The file must open even if the image view reports neither display nor error.
const DISPLAY_TIMEOUT_MS = 5000;

/** Defers heavy work: `isOpen` turns true on `openGate()`, or at once if there is no preview. */
export function usePreviewGate({ hasPreview, isLoaded }) {
  const [isOpen, setIsOpen] = useState(!hasPreview);

  useEffect(() => {
    const timeoutMs = isLoaded ? DISPLAY_TIMEOUT_MS : LOAD_TIMEOUT_MS;
    const timeoutId = setTimeout(() => setIsOpen(true), timeoutMs);
    return () => clearTimeout(timeoutId);
  }, [isLoaded]);

  return { isOpen, openGate: () => setIsOpen(true) };
}
