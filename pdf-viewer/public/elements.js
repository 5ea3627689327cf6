export function getElement(id) {
  return document.getElementById(id);
}

/** Shows the panel with this id over the stage, or none for null. */
export function showPanel(id) {
  for (const panel of document.querySelectorAll('.panel')) panel.hidden = panel.id !== id;
}
