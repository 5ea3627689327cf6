import range from 'lodash/range';
import { normalizeSearchText } from './searchText';

it('normalises each Latin letter and punctuation mark the same beside another script', () => {
  const texts = [...range(0x250), ...range(0x2000, 0x2070)].map(
    (code) => `A${String.fromCharCode(code)}z `,
  );

  expect(texts.map((text) => `${normalizeSearchText(text)}ж`)).toEqual(
    texts.map((text) => normalizeSearchText(`${text}Ж`)),
  );
});
