import { launchBrowser } from '../../scripts/chromium';
import { FILE_CHUNK_BYTES } from '../../src/domain/limits';
import { HOUR_MS } from '../../src/domain/time';
import { APP_MESSAGES, PAGE_MESSAGES } from '../../src/domain/viewerProtocol';
import { createImage, createSidewaysJpeg } from '../support/browser/imageFixtures';
import {
  capturePixels,
  decodeImage,
  getColor,
  isUpright,
  measureColorShare,
} from '../support/browser/pixels';
import {
  PIXEL_RATIO,
  STAGE_SIZE,
  dragFingers,
  openViewerPage,
} from '../support/browser/viewerPage';
import {
  COLORS,
  createPdf,
  drawBars,
  drawJapaneseText,
  drawLatinText,
  fillPage,
} from '../support/pdfFixtures';

const THREE_PAGES = [COLORS.red, COLORS.green, COLORS.blue].map((color) => fillPage(color));
const SWIPE_LEFT = [
  [300, 250],
  [100, 250],
];

let browser;

beforeAll(async () => {
  browser = await launchBrowser();
});
afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
afterAll(() => browser.close());

async function displayFile(bytes, mimeType) {
  const viewer = await openViewerPage(browser, bytes);
  await viewer.openFile({ mimeType });
  return viewer;
}

async function pinchOpen({ page, detailCanvas }) {
  await dragFingers(
    page,
    [
      [180, 250],
      [15, 250],
    ],
    [
      [210, 250],
      [375, 250],
    ],
  );
  await detailCanvas.waitFor();
}

async function doubleClick({ page }) {
  await page.mouse.dblclick(195, 250);
}

/** Returns the fraction of pixels that are black or white; blur turns bars grey. */
async function measureSharpness(locator) {
  const pixels = await capturePixels(locator);
  return 2 * Math.min(...[COLORS.black, COLORS.white].map((c) => measureColorShare(pixels, c)));
}

describe('PDF pages', () => {
  test('shows each page on request', async () => {
    const viewer = await displayFile(createPdf(THREE_PAGES));
    const colors = [getColor(await capturePixels(viewer.pageCanvas))];
    for (const pageNumber of [2, 3]) {
      await viewer.showPage(pageNumber);
      colors.push(getColor(await capturePixels(viewer.pageCanvas)));
    }

    expect(colors).toEqual([COLORS.red, COLORS.green, COLORS.blue]);
    expect(viewer.messages).toContainEqual({ type: PAGE_MESSAGES.opened, pageCount: 3 });
  });

  test('accepts messages on window, as on iOS', async () => {
    const viewer = await openViewerPage(browser, createPdf(THREE_PAGES), {
      messageTarget: 'window',
    });

    expect(await viewer.openFile()).toMatchObject({ pageNumber: 1 });
  });

  test('rotates clockwise', async () => {
    const viewer = await displayFile(createPdf([fillPage(COLORS.red, 200)]));
    await viewer.showPage(1, 90);
    const pixels = await capturePixels(viewer.pageCanvas);

    expect([getColor(pixels, 0.5, 0.25), getColor(pixels, 0.5, 0.75)]).toEqual([
      COLORS.red,
      COLORS.white,
    ]);
  });

  test('reads only the chunks that the page needs', async () => {
    const viewer = await displayFile(createPdf(THREE_PAGES, { paddingBytes: 15_000_000 }));
    const chunkSizes = viewer.messages
      .filter((message) => message.type === PAGE_MESSAGES.readRange)
      .map(({ start, end }) => end - start);

    expect(chunkSizes.length).toBeLessThanOrEqual(3);
    expect(Math.max(...chunkSizes)).toBeLessThanOrEqual(FILE_CHUNK_BYTES);
  });

  test('holds at most two stage-sized canvases after many pages and full zoom', async () => {
    const viewer = await displayFile(createPdf(Array(200).fill(fillPage(COLORS.red))));
    for (let pageNumber = 10; pageNumber <= 200; pageNumber += 10)
      await viewer.showPage(pageNumber);
    await pinchOpen(viewer);
    const pixelCounts = await viewer.page
      .locator('canvas')
      .evaluateAll((canvases) => canvases.map((canvas) => canvas.width * canvas.height));

    expect(pixelCounts).toHaveLength(2);
    expect(Math.max(...pixelCounts)).toBeLessThanOrEqual(
      STAGE_SIZE.width * STAGE_SIZE.height * PIXEL_RATIO ** 2,
    );
  });

  test('asks for the password, refuses a wrong one, then shows page 1 (D7)', async () => {
    const viewer = await openViewerPage(browser, createPdf(THREE_PAGES, { password: 'gate 14' }));
    const submitPassword = (password, replyType) =>
      viewer.sendRequest(APP_MESSAGES.password, { password }, replyType);

    const firstPrompt = await viewer.openFile({ replyType: PAGE_MESSAGES.passwordRequired });
    const secondPrompt = await submitPassword('</script>"', PAGE_MESSAGES.passwordRequired);
    await submitPassword('gate 14', PAGE_MESSAGES.rendered);

    expect([firstPrompt.isIncorrect, secondPrompt.isIncorrect]).toEqual([false, true]);
    expect(getColor(await capturePixels(viewer.pageCanvas))).toEqual(COLORS.red);
  });

  test('draws a non-embedded CJK font without a network request (D7)', async () => {
    const viewer = await displayFile(createPdf([drawJapaneseText('一'), drawJapaneseText('鬱')]));
    const oneStrokeInk = measureColorShare(await capturePixels(viewer.pageCanvas), COLORS.black);
    await viewer.showPage(2);
    const manyStrokeInk = measureColorShare(await capturePixels(viewer.pageCanvas), COLORS.black);

    // Missing-glyph boxes would have equal ink.
    expect(oneStrokeInk).toBeGreaterThan(0.003);
    expect(manyStrokeInk).toBeGreaterThan(3 * oneStrokeInk);
    expect(viewer.requestUrls).toEqual([]);
  });

  test('gives the text of the page to screen readers', async () => {
    const viewer = await displayFile(createPdf([drawLatinText('Seat 22C')]));
    await viewer.page.locator('canvas:not(:empty)').waitFor();

    expect(await viewer.pageCanvas.textContent()).toBe('Seat 22C');
  });

  test('reports a damaged file', async () => {
    const viewer = await openViewerPage(browser, Buffer.from('%PDF-1.4 truncated'));

    expect(await viewer.openFile({ replyType: PAGE_MESSAGES.failed })).toMatchObject({
      name: 'InvalidPDFException',
    });
  });
});

describe('images', () => {
  test('shows a JPEG with EXIF orientation 6 upright (D6)', async () => {
    const viewer = await displayFile(createSidewaysJpeg(), 'image/jpeg');

    expect(isUpright(await capturePixels(viewer.pageCanvas))).toBe(true);
  });

  test('reports an image that does not decode', async () => {
    const viewer = await openViewerPage(browser, Buffer.from([0xff, 0xd8, 0xff, 0]));
    const message = await viewer.openFile({
      mimeType: 'image/jpeg',
      replyType: PAGE_MESSAGES.failed,
    });

    expect(message.name).toBe('EncodingError');
  });
});

describe('gestures', () => {
  test('a pinch re-renders PDF bars that are a blur when fitted', async () => {
    const viewer = await displayFile(createPdf([drawBars(0.4)]));
    const fittedSharpness = await measureSharpness(viewer.pageCanvas);
    await pinchOpen(viewer);

    expect(fittedSharpness).toBeLessThan(0.4);
    expect(await measureSharpness(viewer.detailCanvas)).toBeGreaterThan(0.85);
  });

  test('a pinch re-renders an image from its full resolution, on white', async () => {
    const png = createImage({
      mimeType: 'image/png',
      width: 8000,
      height: 1000,
      rectangles: Array.from({ length: 500 }, (_, index) => [COLORS.black, 16 * index, 0, 8, 1000]),
    });
    const viewer = await displayFile(png, 'image/png');
    await pinchOpen(viewer);

    expect(await measureSharpness(viewer.detailCanvas)).toBeGreaterThan(0.8);
  });

  test('a double tap zooms in on the tapped point', async () => {
    const viewer = await displayFile(createPdf([fillPage(COLORS.red, 200)]));
    const tap = () => viewer.page.touchscreen.tap(30, 250);
    // Taps count as one gesture within 500 ms, which two round trips to a busy browser can exceed.
    await viewer.page.clock.install({ time: 0 });
    await viewer.page.clock.pauseAt(HOUR_MS);
    await tap();
    await tap();
    await viewer.page.clock.resume();
    await viewer.detailCanvas.waitFor();

    expect(measureColorShare(await capturePixels(viewer.detailCanvas), COLORS.red)).toBeCloseTo(1);
  });

  test('a second double click returns to the fitted page', async () => {
    const viewer = await displayFile(createPdf(THREE_PAGES));
    const fittedBox = await viewer.pageCanvas.boundingBox();
    await doubleClick(viewer);
    await viewer.detailCanvas.waitFor();
    await doubleClick(viewer);
    await viewer.detailCanvas.waitFor({ state: 'detached' });

    expect((await viewer.pageCanvas.boundingBox()).x).toBeCloseTo(fittedBox.x);
  });

  test('reports a swipe on the fitted page', async () => {
    const viewer = await displayFile(createPdf(THREE_PAGES));
    const message = await viewer.waitForMessage(PAGE_MESSAGES.swiped, () =>
      dragFingers(viewer.page, SWIPE_LEFT),
    );

    expect(message.direction).toBe('left');
  });

  test('pans instead of swiping while zoomed in', async () => {
    const viewer = await displayFile(createPdf(THREE_PAGES));
    await pinchOpen(viewer);
    const { x } = await viewer.pageCanvas.boundingBox();
    await dragFingers(viewer.page, SWIPE_LEFT);

    expect((await viewer.pageCanvas.boundingBox()).x).toBeCloseTo(x - 200, 0);
    expect(viewer.messages.map((message) => message.type)).not.toContain(PAGE_MESSAGES.swiped);
  });
});

describe('inspection', () => {
  test('returns the page count and JPEGs of page 1', async () => {
    const viewer = await openViewerPage(browser, createPdf(THREE_PAGES));
    const result = await viewer.inspectFile();
    const preview = await decodeImage(Buffer.from(result.previewBase64, 'base64'));
    const thumbnail = await decodeImage(Buffer.from(result.thumbnailBase64, 'base64'));

    expect([result.pageCount, preview.width, thumbnail.width]).toEqual([3, 1600, 256]);
    expect(measureColorShare(thumbnail, COLORS.red)).toBe(1);
  });

  test('returns no preview of a protected PDF', async () => {
    const viewer = await openViewerPage(browser, createPdf(THREE_PAGES, { password: 'gate 14' }));

    expect(await viewer.inspectFile()).toMatchObject({
      isPasswordProtected: true,
      pageCount: null,
      previewBase64: null,
    });
  });
});
