import { gcm } from '@noble/ciphers/aes.js';
import { managedNonce } from '@noble/ciphers/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import { decodeBase64 } from '../../../pdf-viewer/app/base64';

const KEY_BITS = 256;
const ARGUMENT_LIMIT = 8192;

function encodeBase64(bytes) {
  let binaryText = '';
  for (let offset = 0; offset < bytes.length; offset += ARGUMENT_LIMIT) {
    binaryText += String.fromCharCode.apply(null, bytes.subarray(offset, offset + ARGUMENT_LIMIT));
  }
  return btoa(binaryText);
}

/** The crypto adapter in a browser, where WebCrypto has no synchronous AES-GCM or SHA-256. */
export function createBrowserCrypto() {
  const textEncoder = new TextEncoder();
  const textDecoder = new TextDecoder('utf-8', { ignoreBOM: true });
  const createCipher = managedNonce(gcm);
  const encrypt = (key, bytes) => createCipher(key).encrypt(bytes);
  const decrypt = (key, bytes) => createCipher(key).decrypt(bytes);

  return {
    getRandomBytes: async (count) => randomBytes(count),
    createId: () => crypto.randomUUID(),
    encrypt,
    decrypt,
    encryptText: (key, text) => encodeBase64(encrypt(key, textEncoder.encode(text))),
    decryptText: (key, base64) => textDecoder.decode(decrypt(key, decodeBase64(base64))),
    computeSha256: (bytes) => bytesToHex(sha256(bytes)),
    createSha256() {
      const hash = sha256.create();
      return { update: (bytes) => hash.update(bytes), digestHex: () => bytesToHex(hash.digest()) };
    },
    async deriveKey(password, salt, iterations) {
      const passwordBytes = textEncoder.encode(password);
      const key = await crypto.subtle.importKey('raw', passwordBytes, 'PBKDF2', false, [
        'deriveBits',
      ]);
      const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt, iterations };
      return new Uint8Array(await crypto.subtle.deriveBits(algorithm, key, KEY_BITS));
    },
    encodeBase64,
    decodeBase64,
  };
}
