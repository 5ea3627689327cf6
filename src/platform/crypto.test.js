import { createNodeCrypto } from '../../dev/fakes/nodeCrypto';
import { createNativeCodec } from './crypto';

const crypto = createNodeCrypto();
const KEY = new Uint8Array(32).fill(7);

test.each(['', 'Cartão 護照 🛂', '\uFEFFbyte order mark'])('decrypts the text %j', (text) => {
  expect(crypto.decryptText(KEY, crypto.encryptText(KEY, text))).toBe(text);
});

test('encrypts only the bytes of a view', () => {
  const view = Uint8Array.of(1, 2, 3, 4, 5).subarray(1, 4);
  expect([...crypto.decrypt(KEY, crypto.encrypt(KEY, view))]).toEqual([2, 3, 4]);
});

test('uses a new nonce for every encryption', () => {
  expect(crypto.encryptText(KEY, 'text')).not.toBe(crypto.encryptText(KEY, 'text'));
});

test('rejects a modified ciphertext', () => {
  const ciphertext = crypto.encrypt(KEY, Uint8Array.of(1, 2, 3));
  ciphertext[12] ^= 1;
  expect(() => crypto.decrypt(KEY, ciphertext)).toThrow('unable to authenticate');
});

test('rejects a ciphertext shorter than its nonce and tag', () => {
  expect(() => crypto.decrypt(KEY, new Uint8Array(27))).toThrow('27 bytes');
});

test('computes the SHA-256 test vector of "abc"', () => {
  expect(crypto.computeSha256(Uint8Array.of(97, 98, 99))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('derives the PBKDF2-HMAC-SHA256 test vector of RFC 7914', async () => {
  const key = await crypto.deriveKey('Password', new TextEncoder().encode('NaCl'), 80_000);
  expect(Buffer.from(key).toString('hex')).toBe(
    '4ddcd8f60b98be21830cee5ef22701f9641a4418d04c0414aeff08876b34ab56',
  );
});

describe('native codec', () => {
  // quick-crypto's conversions take and return whole ArrayBuffers, never views.
  const codec = createNativeCodec({
    stringToBuffer: (text, encoding) => Uint8Array.from(Buffer.from(text, encoding)).buffer,
    bufferToString: (buffer, encoding, start, end) =>
      Buffer.from(buffer).toString(encoding, start, end),
  });

  test('encodes only the bytes of a view', () => {
    expect(codec.toText(Uint8Array.of(0, 97, 98, 99, 0).subarray(1, 4), 'base64')).toBe('YWJj');
  });

  test('decodes to a Uint8Array', () => {
    expect(codec.toBytes('YWJj', 'base64')).toEqual(Uint8Array.of(97, 98, 99));
  });
});
