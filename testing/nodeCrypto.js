import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTE_LENGTH = 12;
const TAG_BYTE_LENGTH = 16;

/** The contract and the ciphertext format of `src/native/crypto.js`, on Node's own AES. */
export const nodeCrypto = {
  createId: () => randomUUID(),
  generateKey: async () => randomBytes(32).toString('base64'),
  importKey: async (encodedKey) => Buffer.from(encodedKey, 'base64'),

  async encryptText(plaintext, key) {
    const iv = randomBytes(IV_BYTE_LENGTH);
    const cipher = createCipheriv(ALGORITHM, key, iv);
    const parts = [iv, cipher.update(plaintext, 'latin1'), cipher.final(), cipher.getAuthTag()];
    return Buffer.concat(parts).toString('base64');
  },

  async decryptText(ciphertext, key) {
    const bytes = Buffer.from(ciphertext, 'base64');
    const decipher = createDecipheriv(ALGORITHM, key, bytes.subarray(0, IV_BYTE_LENGTH));
    decipher.setAuthTag(bytes.subarray(-TAG_BYTE_LENGTH));
    const plaintext = decipher.update(bytes.subarray(IV_BYTE_LENGTH, -TAG_BYTE_LENGTH));
    decipher.final();
    return plaintext.toString('latin1');
  },
};
