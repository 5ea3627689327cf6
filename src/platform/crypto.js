const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const KEY_BYTES = 32;

function toUint8Array(buffer) {
  return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.byteLength);
}

function createBufferCodec(Buffer) {
  return {
    toBytes: (text, encoding) => toUint8Array(Buffer.from(text, encoding)),
    toText: (bytes, encoding) =>
      Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength).toString(encoding),
  };
}

/** Returns a codec on quick-crypto's C++ conversions. Its `Buffer` loops over bytes in JavaScript. */
export function createNativeCodec({ stringToBuffer, bufferToString }) {
  return {
    toBytes: (text, encoding) => new Uint8Array(stringToBuffer(text, encoding)),
    toText: ({ buffer, byteOffset, byteLength }, encoding) =>
      bufferToString(buffer, encoding, byteOffset, byteOffset + byteLength),
  };
}

/**
 * Creates the crypto adapter. `nodeCrypto` and `Buffer` have Node's signatures: they come from
 * react-native-quick-crypto on a phone and from Node itself in tests. `codec` converts between
 * bytes and 'utf8' or 'base64' text.
 */
export function createCrypto({
  nodeCrypto,
  Buffer,
  getRandomBytes,
  codec = createBufferCodec(Buffer),
}) {
  function toBuffer(bytes) {
    return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  }

  function encodeBase64(bytes) {
    return codec.toText(bytes, 'base64');
  }

  function decodeBase64(text) {
    return codec.toBytes(text, 'base64');
  }

  /** Returns nonce | ciphertext | tag. */
  function encrypt(key, bytes) {
    const nonce = nodeCrypto.randomBytes(NONCE_BYTES);
    const cipher = nodeCrypto.createCipheriv(CIPHER, toBuffer(key), nonce);
    const output = new Uint8Array(NONCE_BYTES + bytes.length + TAG_BYTES);
    output.set(nonce);
    // GCM is a stream mode: `update` returns the whole ciphertext and `final` computes the tag.
    output.set(cipher.update(toBuffer(bytes)), NONCE_BYTES);
    cipher.final();
    output.set(cipher.getAuthTag(), NONCE_BYTES + bytes.length);
    return output;
  }

  /** Throws when `bytes` was not encrypted with `key` or has been modified. */
  function decrypt(key, bytes) {
    if (bytes.length < NONCE_BYTES + TAG_BYTES) {
      throw new Error(`Ciphertext of ${bytes.length} bytes is shorter than its nonce and tag`);
    }
    const nonce = toBuffer(bytes.subarray(0, NONCE_BYTES));
    const decipher = nodeCrypto.createDecipheriv(CIPHER, toBuffer(key), nonce);
    decipher.setAuthTag(toBuffer(bytes.subarray(-TAG_BYTES)));
    const plaintext = decipher.update(toBuffer(bytes.subarray(NONCE_BYTES, -TAG_BYTES)));
    decipher.final();
    return toUint8Array(plaintext);
  }

  function createSha256() {
    const hash = nodeCrypto.createHash('sha256');
    return {
      update(bytes) {
        hash.update(toBuffer(bytes));
      },
      digestHex: () => hash.digest('hex'),
    };
  }

  function computeSha256(bytes) {
    const hash = createSha256();
    hash.update(bytes);
    return hash.digestHex();
  }

  function deriveKey(password, saltBytes, iterations) {
    const passwordBytes = Buffer.from(password, 'utf8');
    const salt = toBuffer(saltBytes);
    return new Promise((resolve, reject) => {
      nodeCrypto.pbkdf2(passwordBytes, salt, iterations, KEY_BYTES, 'sha256', (error, key) =>
        error ? reject(error) : resolve(toUint8Array(key)),
      );
    });
  }

  return {
    getRandomBytes,
    createId: () => nodeCrypto.randomUUID(),
    encrypt,
    decrypt,
    encryptText: (key, text) => encodeBase64(encrypt(key, codec.toBytes(text, 'utf8'))),
    decryptText: (key, base64) => codec.toText(decrypt(key, decodeBase64(base64)), 'utf8'),
    computeSha256,
    createSha256,
    deriveKey,
    encodeBase64,
    decodeBase64,
  };
}
