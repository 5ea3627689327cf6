import {
  createPage,
  drawField,
  drawHeader,
  drawStamp,
  drawText,
  drawWaves,
  fillRectangle,
  INK_COLOR,
  MUTED_COLOR,
} from './drawing';

const CARD_SIZE = [358, 196];
const MACHINE_LINE_LENGTH = 36;

function drawPortrait(context, palette) {
  context.save();
  fillRectangle(context, [16, 52, 80, 100], palette.light, 8);
  context.clip();
  fillRectangle(context, [39, 73, 34, 34], palette.middle, 17);
  fillRectangle(context, [24, 114, 64, 80], palette.middle, 32);
  context.restore();
}

function drawMachineLine(context, text, y) {
  const line = text
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '<')
    .padEnd(MACHINE_LINE_LENGTH, '<');
  [...line].forEach((character, index) =>
    drawText(context, character, 21 + index * 9.05, y, { size: 11.5, align: 'center' }),
  );
}

function drawBarcode(context, text, [left, top, width, height]) {
  for (let x = 0, index = 0; x < width - 3; index += 1) {
    const code = text.charCodeAt(index % text.length) + index;
    const barWidth = 1 + (code % 3);
    fillRectangle(context, [left + x, top, barWidth, height], INK_COLOR);
    x += barWidth + 1 + (code % 2);
  }
}

/** A passport page, visa or identity card with a portrait and three fields. */
export function drawCard(specimen) {
  const { palette, fields, kind } = specimen;
  const page = createPage(...CARD_SIZE, palette.paper);
  const { context } = page;
  drawWaves(page, palette.light);
  drawHeader(page, specimen);
  drawPortrait(context, palette);
  fields.forEach((field, index) => drawField(context, field, 110, 63 + index * 35));
  drawStamp(context, 288, 104);
  fillRectangle(context, [0, 158, page.width, 38], '#FFFFFF');
  drawMachineLine(context, `${kind[0]}<XMP${fields[0][1]}`, 173);
  drawMachineLine(context, `${fields[1][1]}<XMP<<SPECIMEN`, 187);
  return page;
}

export function drawBoardingPass(specimen) {
  const { palette, fields, route } = specimen;
  const page = createPage(...CARD_SIZE, palette.paper);
  const { context } = page;
  drawHeader(page, specimen);
  const airportStyle = { size: 36, isBold: true, color: palette.dark };
  drawText(context, route[0], 16, 88, airportStyle);
  drawText(context, route[1], 256, 88, { ...airportStyle, align: 'right' });
  for (let x = 108; x < 172; x += 9) {
    fillRectangle(context, [x, 74, 4, 4], palette.middle, 2);
  }
  fields.forEach((field, index) =>
    drawField(context, field, [16, 130, 210][index % 3], 120 + Math.floor(index / 3) * 44),
  );
  fillRectangle(context, [272, 40, 86, 156], '#FFFFFF');
  drawBarcode(context, fields.flat().join(''), [284, 56, 64, 104]);
  drawText(context, 'SPECIMEN', 315, 180, {
    size: 11,
    isBold: true,
    color: palette.dark,
    align: 'center',
  });
  return page;
}

/** A portrait page with a title and a table of fields, such as a booking or a policy. */
export function drawLetter(specimen) {
  const { palette, fields, title } = specimen;
  const page = createPage(358, 506, '#FFFFFF');
  const { context } = page;
  drawHeader(page, specimen);
  drawText(context, title, 24, 84, { size: 21, isBold: true, color: palette.dark });
  fields.forEach(([label, value], index) => {
    const top = 104 + index * 36;
    fillRectangle(context, [24, top, 310, 30], palette.paper, 8);
    drawText(context, label, 36, top + 20, { size: 12, color: MUTED_COLOR });
    drawText(context, value, 322, top + 20, { size: 12, isBold: true, align: 'right' });
  });
  [310, 296, 304, 190, 0, 300, 310, 240].forEach((lineWidth, index) =>
    fillRectangle(context, [24, 270 + index * 16, lineWidth, 6], '#E8E7E9', 3),
  );
  drawBarcode(context, title, [24, 432, 130, 44]);
  drawStamp(context, 276, 452);
  return page;
}
