const COLOR_TOLERANCE = 24;

/** Decodes an image file in `page`. Returns `{ width, height, data }` with RGBA bytes. */
export async function decodeImage(page, bytes) {
  const { base64, ...size } = await page.evaluate(async (input) => {
    const blob = new Blob([Uint8Array.from(atob(input), (character) => character.charCodeAt(0))]);
    const bitmap = await createImageBitmap(blob);
    const { width, height } = bitmap;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    const reader = new FileReader();
    await new Promise((resolve) => {
      reader.onload = resolve;
      reader.readAsDataURL(new Blob([context.getImageData(0, 0, width, height).data]));
    });
    return { width, height, base64: reader.result.split(',')[1] };
  }, Buffer.from(bytes).toString('base64'));
  return { ...size, data: Buffer.from(base64, 'base64') };
}

/** Returns the pixels that the screen shows where `locator` is, whatever covers it. */
export async function capturePixels(locator) {
  const page = locator.page();
  return decodeImage(page, await page.screenshot({ clip: await locator.boundingBox() }));
}

/** Returns the RGB colour at a position given as fractions of the width and height. */
export function getColor({ width, height, data }, x = 0.5, y = 0.5) {
  const offset = 4 * (Math.floor(y * height) * width + Math.floor(x * width));
  return [...data.subarray(offset, offset + 3)];
}

export function isSimilarColor(color, expectedColor) {
  return color.every((value, index) => Math.abs(value - expectedColor[index]) <= COLOR_TOLERANCE);
}

/** Returns the fraction of the pixels that have about `color`. */
export function measureColorShare({ data }, color) {
  let matchCount = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    if (isSimilarColor([data[offset], data[offset + 1], data[offset + 2]], color)) matchCount += 1;
  }
  return matchCount / (data.length / 4);
}
