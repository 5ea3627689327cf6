import { createCanvas, GlobalFonts } from '@napi-rs/canvas';

const SCALE = 4;
const STAMP_COLOR = '#B3302F';
export const INK_COLOR = '#1F181E';
export const MUTED_COLOR = '#5F6063';

export const PALETTES = {
  plum: { dark: '#5C2F47', middle: '#A87893', light: '#E2CAD6', paper: '#F8EDF1' },
  blue: { dark: '#1F4579', middle: '#6F93C6', light: '#CBDAF0', paper: '#EAF1FB' },
  green: { dark: '#1D5B55', middle: '#64A097', light: '#C6E2DA', paper: '#EAF6F1' },
  amber: { dark: '#70450A', middle: '#BE9553', light: '#F0DDB8', paper: '#FDF6E7' },
};

for (const weight of ['400Regular', '700Bold']) {
  const fontPath = `node_modules/@expo-google-fonts/work-sans/${weight}/WorkSans_${weight}.ttf`;
  GlobalFonts.registerFromPath(fontPath, `WorkSans${weight}`);
}

/** Returns a page of `width` by `height` points, filled with `color`, and its drawing context. */
export function createPage(width, height, color) {
  const canvas = createCanvas(width * SCALE, height * SCALE);
  const context = canvas.getContext('2d');
  context.scale(SCALE, SCALE);
  fillRectangle(context, [0, 0, width, height], color);
  return { canvas, context, width, height };
}

export function fillRectangle(context, bounds, color, radius = 0) {
  context.fillStyle = color;
  context.beginPath();
  context.roundRect(...bounds, radius);
  context.fill();
}

export function drawText(context, text, x, y, options = {}) {
  const { size = 13, isBold = false, color = INK_COLOR, align = 'left', tracking = 0 } = options;
  context.font = `${size}px WorkSans${isBold ? '700Bold' : '400Regular'}`;
  context.fillStyle = color;
  context.textAlign = align;
  context.letterSpacing = `${tracking}px`;
  context.fillText(text, x, y);
}

export function drawField(context, [label, value], x, y) {
  drawText(context, label, x, y, { size: 11, color: MUTED_COLOR });
  drawText(context, value, x, y + 15, { isBold: true });
}

/** The band at the top of a document: a globe, the issuer and the kind of document. */
export function drawHeader({ context, width }, { issuer, kind, palette }, top = 0) {
  fillRectangle(context, [0, top, width, 40], palette.dark);
  context.strokeStyle = '#FFD5BD';
  context.lineWidth = 1;
  for (const [radiusX, radiusY] of [
    [8, 8],
    [3.5, 8],
    [8, 0.01],
  ]) {
    context.beginPath();
    context.ellipse(25, top + 20, radiusX, radiusY, 0, 0, 2 * Math.PI);
    context.stroke();
  }
  const style = { size: 11.5, isBold: true, tracking: 0.6 };
  drawText(context, issuer.toUpperCase(), 41, top + 24, { ...style, color: '#FFFFFF' });
  drawText(context, kind.toUpperCase(), width - 16, top + 24, {
    ...style,
    color: '#FFD5BD',
    align: 'right',
  });
}

export function drawWaves({ context, width, height }, color) {
  context.strokeStyle = color;
  context.lineWidth = 0.6;
  for (let top = 0; top < height + 10; top += 8) {
    context.beginPath();
    for (let x = 0; x <= width; x += 3) {
      context.lineTo(x, top + 5 * Math.sin(x / 26 + top / 40));
    }
    context.stroke();
  }
}

export function drawStamp(context, x, y) {
  context.save();
  context.translate(x, y);
  context.rotate(-0.2);
  context.strokeStyle = STAMP_COLOR;
  context.lineWidth = 2;
  context.beginPath();
  context.roundRect(-52, -16, 104, 32, 6);
  context.stroke();
  drawText(context, 'SPECIMEN', 0, 5, {
    size: 14,
    isBold: true,
    color: STAMP_COLOR,
    align: 'center',
    tracking: 1.2,
  });
  context.restore();
}
