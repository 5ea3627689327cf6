import clamp from 'lodash/clamp';
import { openImage } from '../rendering/imageSource';
import { createStage } from '../rendering/stage';
import { fitViewerToPage, getElement, showPanel } from './elements';
import { createLinkFile, loadResource } from './link';
import { requestPassword } from './password';

const PAGE_STEPS = { left: 1, up: 1, right: -1, down: -1 };

async function openFile(file, onError) {
  if (file.mimeType !== 'application/pdf') return openImage(file);
  const { openPdf } = await import('../rendering/pdfSource');
  return openPdf(file, { loadResource, requestPassword, onError });
}

/** Replaces the preview with the file at full quality, and enables the toolbar. */
export async function displayFile(details, onError) {
  const source = await openFile(createLinkFile(details), onError);
  // The password form makes the viewer taller, so it closes before the first page is measured.
  showPanel(getElement('preview') === null ? 'loading-panel' : null);
  const { pageCount } = source;
  const view = { pageNumber: 1, rotation: 0 };

  const stage = createStage(getElement('stage'), source, {
    onPageLoaded: fitViewerToPage,
    onRendered(pageNumber) {
      getElement('preview')?.remove();
      showPanel(null);
      getElement('page-label').textContent = `Page ${pageNumber} of ${pageCount}`;
      getElement('previous').disabled = pageNumber === 1;
      getElement('next').disabled = pageNumber === pageCount;
      getElement('rotate').disabled = false;
      getElement('zoom').disabled = false;
    },
    onSwipe: (direction) => turnPage(PAGE_STEPS[direction]),
    onError,
  });

  function turnPage(step) {
    view.pageNumber = clamp(view.pageNumber + step, 1, pageCount);
    stage.showPage(view);
  }

  function rotatePage() {
    view.rotation = (view.rotation + 90) % 360;
    stage.showPage(view);
  }

  getElement('previous').onclick = () => turnPage(-1);
  getElement('next').onclick = () => turnPage(1);
  getElement('rotate').onclick = rotatePage;
  getElement('zoom').onclick = () => stage.toggleZoom();
  stage.showPage(view);
}
