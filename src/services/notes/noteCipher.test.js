import { createNodeCrypto } from '../../../dev/fakes/nodeCrypto';
import { createNoteCipher } from './noteCipher';

const crypto = createNodeCrypto();
const cipher = createNoteCipher({ crypto });

// Every later version must open this note. It was not produced by the code under test.
const VERSION_1_NOTE = {
  body: 'EBESExQVFhcYGRobNO8FjaEJAfvkWPgkE2aDiXFCm/rtd9p0oMb3ULi7G4Stcy0=',
  salt: 'AAECAwQFBgcICQoLDA0ODw==',
  kdf: { algorithm: 'PBKDF2-SHA256', iterations: 100_000 },
};

test('key derivation matches the PBKDF2-HMAC-SHA256 vector of RFC 7914, section 11', async () => {
  const salt = Buffer.from('NaCl').toString('base64');
  const key = await cipher.deriveKey('Password', { salt, kdf: { iterations: 80_000 } });
  expect(Buffer.from(key).toString('hex')).toBe(
    '4ddcd8f60b98be21830cee5ef22701f9641a4418d04c0414aeff08876b34ab56',
  );
});

test.each([
  ['precomposed', 'caf\u00e9 2027'],
  ['decomposed', 'cafe\u0301 2027'],
])('a version 1 note opens with its password typed with a %s accent', async (_form, password) => {
  const key = await cipher.deriveKey(password, VERSION_1_NOTE);
  expect(cipher.decryptBody(VERSION_1_NOTE, key)).toBe('Door code 2741 🔑');
});

test('a wrong password decrypts nothing', async () => {
  const key = await cipher.deriveKey('cafe 2027', VERSION_1_NOTE);
  expect(cipher.decryptBody(VERSION_1_NOTE, key)).toBeNull();
});

test('each lock has its own salt and 100,000 iterations', async () => {
  const first = await cipher.createLock('same', 'password');
  const second = await cipher.createLock('same', 'password');
  expect(first.salt).not.toBe(second.salt);
  expect(first.kdf).toEqual(VERSION_1_NOTE.kdf);
});

test('each save uses a new nonce', async () => {
  const lock = await cipher.createLock('secret', 'password');
  const getNonce = () => crypto.decodeBase64(cipher.createContent('same', lock).body).slice(0, 12);
  expect(getNonce()).not.toEqual(getNonce());
});

test('an empty locked note is distinguishable from a wrong key', async () => {
  const lock = await cipher.createLock('secret', 'password');
  expect(cipher.decryptBody(cipher.createContent('', lock), lock.key)).toBe('');
});
