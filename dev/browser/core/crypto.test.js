import { createNodeCrypto } from '../../fakes/nodeCrypto';
import { createBrowserCrypto } from './crypto';

const browserCrypto = createBrowserCrypto();
const phoneCrypto = createNodeCrypto();
const KEY = new Uint8Array(32).fill(7);
const TEXT = '\uFEFFCartão 護照 🛂';

test('a phone decrypts what the browser encrypts', () => {
  expect(phoneCrypto.decryptText(KEY, browserCrypto.encryptText(KEY, TEXT))).toBe(TEXT);
});

test('the browser decrypts what a phone encrypts', () => {
  expect(browserCrypto.decryptText(KEY, phoneCrypto.encryptText(KEY, TEXT))).toBe(TEXT);
});

test('both derive the same key from a password', async () => {
  expect([...(await browserCrypto.deriveKey(TEXT, KEY, 10))]).toEqual([
    ...(await phoneCrypto.deriveKey(TEXT, KEY, 10)),
  ]);
});
