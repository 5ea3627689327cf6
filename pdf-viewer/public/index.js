import { showDetails } from './details';
import { fitViewerToPage, getElement, showPanel } from './elements';
import { fetchDetails, getLinkUrl } from './link';

function handleError(error) {
  // The link has ended or its file was replaced, so the server now has a different page.
  if (error.status === 410) location.reload();
  else showPanel('error-panel');
}

/** Resolves once the preview is visible, or is known not to exist. */
function showPreview() {
  return new Promise((resolve) => {
    const image = Object.assign(new Image(), { id: 'preview', alt: 'Preview of the first page' });
    image.onload = () => {
      fitViewerToPage(image);
      getElement('stage').before(image);
      showPanel(null);
      resolve();
    };
    image.onerror = resolve;
    image.src = getLinkUrl('preview');
  });
}

async function loadPage() {
  const preview = showPreview();
  const details = await fetchDetails();
  showDetails(details);
  await preview;
  const { displayFile } = await import('./displayFile');
  await displayFile(details, handleError);
}

getElement('retry').onclick = () => location.reload();
loadPage().catch(handleError);
