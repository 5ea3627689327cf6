import { Buffer } from 'node:buffer';
import nodeCrypto from 'node:crypto';
import { createCrypto } from '../../src/platform/crypto';
import { countCalls } from './countCalls';

/** The production crypto adapter on Node's implementation. */
export function createNodeCrypto() {
  return countCalls(
    createCrypto({
      nodeCrypto,
      Buffer,
      getRandomBytes: async (count) => new Uint8Array(nodeCrypto.randomBytes(count)),
    }),
  );
}
