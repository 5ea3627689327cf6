import { COLORS } from '../pdfFixtures';

/**
 * Returns an image of `width` by `height` pixels, encoded in `page`. `rectangles` are
 * `[color, x, y, width, height]`, drawn in order on a transparent ground.
 */
export async function createImage(page, { mimeType, width, height, rectangles }) {
  const dataUri = await page.evaluate(
    (input) => {
      const canvas = document.createElement('canvas');
      Object.assign(canvas, { width: input.width, height: input.height });
      const context = canvas.getContext('2d');
      for (const [color, ...bounds] of input.rectangles) {
        context.fillStyle = `rgb(${color})`;
        context.fillRect(...bounds);
      }
      return canvas.toDataURL(input.mimeType);
    },
    { mimeType, width, height, rectangles },
  );
  return new Uint8Array(Buffer.from(dataUri.split(',')[1], 'base64'));
}

// An APP1 segment whose only TIFF entry is Orientation = 6.
const ORIENTATION_SEGMENT = Buffer.from(
  'ffe10022457869660000' + '4d4d002a00000008' + '0001' + '011200030000000100060000' + '00000000',
  'hex',
);

/** Returns a 400x300 JPEG with EXIF orientation 6. Upright, it is red above and blue below. */
export async function createSidewaysJpeg(page) {
  const jpeg = await createImage(page, {
    mimeType: 'image/jpeg',
    width: 400,
    height: 300,
    rectangles: [
      [COLORS.red, 0, 0, 200, 300],
      [COLORS.blue, 200, 0, 200, 300],
    ],
  });
  return new Uint8Array(
    Buffer.concat([jpeg.subarray(0, 2), ORIENTATION_SEGMENT, jpeg.subarray(2)]),
  );
}
