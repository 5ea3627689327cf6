import { createFileName, suggestTitle } from './fileName';

describe('suggestTitle', () => {
  test('removes only the extension (D8)', () => {
    expect(suggestTitle('Visa 03-2028 v1.2.PDF')).toBe('Visa 03-2028 v1.2');
    expect(suggestTitle('Visa v1.2')).toBe('Visa v1.2');
  });

  test('turns underscores into spaces', () => {
    expect(suggestTitle('boarding_pass.pdf')).toBe('boarding pass');
  });

  test.each([null, '.pdf', 'IMG_0042.HEIC', '1000012345.jpg', 'PXL_20270110_1.jpg'])(
    'suggests nothing for %s',
    (fileName) => {
      expect(suggestTitle(fileName)).toBeNull();
    },
  );

  test('fits the title limit without splitting a character', () => {
    expect(suggestTitle(`${'a'.repeat(79)}😀.pdf`)).toBe('a'.repeat(79));
  });
});

describe('createFileName', () => {
  test('keeps any script', () => {
    expect(createFileName('護照 Zoë', 'application/pdf')).toBe('護照 Zoë.pdf');
  });

  test('removes path separators and leading dots', () => {
    expect(createFileName('../a/b:\nc', 'image/jpeg')).toBe('a b c.jpg');
  });

  test('has a default for a title of reserved characters', () => {
    expect(createFileName('???', 'image/png')).toBe('Document.png');
  });
});
