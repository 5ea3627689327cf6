import { createCanvas } from '@napi-rs/canvas';
import { PDFDocument } from 'pdf-lib';
import { PALETTES } from './drawing';
import { drawBoardingPass, drawCard, drawLetter } from './layouts';

const LAYOUTS = { card: drawCard, boardingPass: drawBoardingPass, letter: drawLetter };
const JPEG_QUALITY = 82;
const PREVIEW_WIDTH = 1080;
const THUMBNAIL_WIDTH = 240;

function encodeJpeg({ canvas }, width = canvas.width) {
  const scaledCanvas = createCanvas(width, Math.round((canvas.height * width) / canvas.width));
  const context = scaledCanvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(canvas, 0, 0, scaledCanvas.width, scaledCanvas.height);
  return new Uint8Array(scaledCanvas.toBuffer('image/jpeg', JPEG_QUALITY));
}

async function encodePdf(pages) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (const page of pages) {
    const image = await pdf.embedJpg(encodeJpeg(page));
    pdf
      .addPage([page.width, page.height])
      .drawImage(image, { width: page.width, height: page.height });
  }
  return pdf.save();
}

/** Draws `pages` and returns the bytes of the file, a PDF or a JPEG, its preview and thumbnail. */
export async function createSpecimen({ mimeType, pages: specimens }) {
  const pages = specimens.map(({ layout, color, ...specimen }) =>
    LAYOUTS[layout]({ ...specimen, palette: PALETTES[color] }),
  );
  const isPdf = mimeType === 'application/pdf';
  return {
    mimeType,
    bytes: isPdf ? await encodePdf(pages) : encodeJpeg(pages[0]),
    previewBytes: encodeJpeg(pages[0], PREVIEW_WIDTH),
    thumbnailBytes: encodeJpeg(pages[0], THUMBNAIL_WIDTH),
    pageCount: isPdf ? pages.length : null,
  };
}
