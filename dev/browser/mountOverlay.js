import { createRoot } from 'react-dom/client';

/** Renders `Overlay` in a root of its own, since Expo's web registry takes no wrapper. */
export function mountOverlay(Overlay) {
  createRoot(document.body.appendChild(document.createElement('div'))).render(<Overlay />);
}
