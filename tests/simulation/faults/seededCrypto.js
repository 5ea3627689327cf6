import nodeCrypto from 'node:crypto';
import { createCrypto } from '../../../src/platform/crypto';
import { sleep } from './virtualTime';

const KEY_DERIVATION_MS = 300;

/** The production crypto adapter with seeded randomness, and one PBKDF2 round in virtual time. */
export function createSeededCrypto(random) {
  const randomBytes = (count) => Buffer.alloc(count).map(() => random.getInteger(0, 255));
  return createCrypto({
    Buffer,
    getRandomBytes: async (count) => new Uint8Array(randomBytes(count)),
    nodeCrypto: {
      createCipheriv: nodeCrypto.createCipheriv,
      createDecipheriv: nodeCrypto.createDecipheriv,
      createHash: nodeCrypto.createHash,
      randomBytes,
      randomUUID: () =>
        randomBytes(16)
          .toString('hex')
          .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
      async pbkdf2(password, salt, _iterations, keyBytes, digest, callback) {
        await sleep(random.getInteger(0, random.pickValue([5, KEY_DERIVATION_MS])));
        callback(null, nodeCrypto.pbkdf2Sync(password, salt, 1, keyBytes, digest));
      },
    },
  });
}
