import { addParts, movePart } from './fileParts';

const front = { fileKey: 'front', mimeType: 'image/jpeg' };
const back = { fileKey: 'back', mimeType: 'image/png' };
const pdf = { fileKey: 'pdf', mimeType: 'application/pdf' };

test('appends photos to photos', () => {
  expect(addParts([front], [back])).toEqual([front, back]);
});

test('replaces photos with a PDF', () => {
  expect(addParts([front, back], [pdf])).toEqual([pdf]);
});

test('replaces a PDF with photos', () => {
  expect(addParts([pdf], [front, back])).toEqual([front, back]);
});

test('moves a part by an offset', () => {
  expect(movePart([front, back], 1, -1)).toEqual([back, front]);
});
