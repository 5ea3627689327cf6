/** Reads what the fakes need from a PDF's markers. Pages in object streams count as one. */
export function parsePdf(bytes) {
  const text = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString('latin1');
  return {
    isDamaged: !text.includes('%%EOF'),
    isPasswordProtected: text.includes('/Encrypt'),
    pageCount: text.match(/\/Type\s*\/Page\b/g)?.length ?? 1,
  };
}
