import { createCanvas, loadImage } from '@napi-rs/canvas';

const COLOR_TOLERANCE = 24;

/** Decodes an image file. Returns `{ width, height, data }` with RGBA bytes. */
export async function decodeImage(bytes) {
  const image = await loadImage(Buffer.from(bytes));
  const { width, height } = image;
  const context = createCanvas(width, height).getContext('2d');
  context.drawImage(image, 0, 0);
  return { width, height, data: context.getImageData(0, 0, width, height).data };
}

/** Returns the pixels that the screen shows where `locator` is, whatever covers it. */
export async function capturePixels(locator, inset = 0) {
  const { x, y, width, height } = await locator.boundingBox();
  const clip = { x: x + inset, y: y + inset, width: width - 2 * inset, height: height - 2 * inset };
  return decodeImage(await locator.page().screenshot({ clip }));
}

/** Returns the RGB colour at a position given as fractions of the width and height. */
export function getColor({ width, height, data }, x = 0.5, y = 0.5) {
  const offset = 4 * (Math.floor(y * height) * width + Math.floor(x * width));
  return [...data.subarray(offset, offset + 3)];
}

/** Returns the fraction of the pixels that have about the RGB `color`. */
export function measureColorShare({ data }, [red, green, blue]) {
  const { abs, max } = Math;
  let matchCount = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    const distance = max(
      abs(data[offset] - red),
      abs(data[offset + 1] - green),
      abs(data[offset + 2] - blue),
    );
    if (distance <= COLOR_TOLERANCE) matchCount += 1;
  }
  return matchCount / (data.length / 4);
}

/** Returns whether `pixels` show the result of `createSidewaysJpeg` the right way up. */
export function isUpright(pixels) {
  const [topRed] = getColor(pixels, 0.75, 0.25);
  const [, , bottomBlue] = getColor(pixels, 0.25, 0.75);
  return topRed > 200 && bottomBlue > 200 && pixels.height > pixels.width;
}
