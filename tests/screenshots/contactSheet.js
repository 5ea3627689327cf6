import fs from 'node:fs/promises';
import path from 'node:path';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import chunk from 'lodash/chunk';
import { drawText, fillRectangle } from '../../dev/sampleData/specimens/drawing';
import { PHONE_SCREEN } from '../support/browser/openApp';

const COLUMN_COUNT = 4;
const GAP = 16;
const CAPTION_HEIGHT = 28;

/** Writes the screenshots side by side, `COLUMN_COUNT` to a picture, and returns those paths. */
export async function writeContactSheets(screenshotPaths, pathPrefix, scale) {
  const { width, height } = PHONE_SCREEN.viewport;
  const sheets = chunk(screenshotPaths, COLUMN_COUNT).map(async (paths, sheetIndex) => {
    const size = [paths.length * (width + GAP) + GAP, height + GAP + CAPTION_HEIGHT];
    const canvas = createCanvas(...size.map((length) => length * scale));
    const context = canvas.getContext('2d');
    context.scale(scale, scale);
    fillRectangle(context, [0, 0, ...size], '#D6D0D8');
    for (const [index, screenshotPath] of paths.entries()) {
      const image = await loadImage(screenshotPath);
      const left = GAP + index * (width + GAP);
      context.drawImage(image, left, GAP, image.width / scale, image.height / scale);
      drawText(context, path.basename(screenshotPath, '.png'), left, size[1] - 9, { isBold: true });
    }
    const sheetPath = `${pathPrefix}-${sheetIndex + 1}.png`;
    await fs.writeFile(sheetPath, await canvas.encode('png'));
    return sheetPath;
  });
  return Promise.all(sheets);
}
