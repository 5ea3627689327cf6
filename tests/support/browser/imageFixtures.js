import { createCanvas } from '@napi-rs/canvas';
import { createExifSegment } from '../../../dev/fakes/files/specimens';
import { COLORS } from '../pdfFixtures';

/** Returns an image file. `rectangles` are `[color, x, y, width, height]` on a transparent ground. */
export function createImage({ mimeType = 'image/jpeg', width = 400, height = 300, rectangles }) {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  for (const [color, ...bounds] of rectangles) {
    context.fillStyle = `rgb(${color})`;
    context.fillRect(...bounds);
  }
  return canvas.toBuffer(mimeType);
}

/** Returns a 400x300 JPEG with EXIF orientation 6. Upright, it is red above and blue below. */
export function createSidewaysJpeg() {
  const jpeg = createImage({
    rectangles: [
      [COLORS.red, 0, 0, 200, 300],
      [COLORS.blue, 200, 0, 200, 300],
    ],
  });
  const exifSegment = createExifSegment({ orientation: 6 });
  return Buffer.concat([jpeg.subarray(0, 2), exifSegment, jpeg.subarray(2)]);
}
