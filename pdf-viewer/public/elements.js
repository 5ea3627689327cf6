export function getElement(id) {
  return document.getElementById(id);
}

/** Limits the viewer's height to what a page of this size needs. */
export function fitViewerToPage({ width, height }) {
  document.body.style.setProperty('--page-aspect-ratio', (width / height).toFixed(2));
}

/** Shows the panel with this id over the stage, or none for null. */
export function showPanel(id) {
  for (const panel of document.querySelectorAll('.panel')) panel.hidden = panel.id !== id;
}
