const COVERED_SCREEN_RULE = `
  #root [aria-hidden="true"][style*="display: none"] {
    display: flex !important;
    visibility: hidden;
  }`;

/**
 * Keeps the layout of a screen that another one covers, as a phone's stack does. The router's web
 * stack sets `display: none`, in which FlashList measures every row as 0 high and mounts them all.
 */
export function keepCoveredScreenLayout() {
  const styleElement = document.createElement('style');
  styleElement.textContent = COVERED_SCREEN_RULE;
  document.head.append(styleElement);
}
