import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  randomUUID,
} from 'expo-crypto';

/** The 12-byte IV is exactly 16 base64 characters, so the text splits without decoding. */
const IV_TEXT_LENGTH = 16;
const TAG_BYTE_LENGTH = 16;

/** AES-256-GCM. A plaintext is ASCII; a ciphertext is the base64 of IV, data and tag. */
export const crypto = {
  createId: () => randomUUID(),

  async generateKey() {
    const key = await AESEncryptionKey.generate();
    return key.encoded('base64');
  },

  importKey: (encodedKey) => AESEncryptionKey.import(encodedKey, 'base64'),

  async encryptText(plaintext, key) {
    const sealedData = await aesEncryptAsync(btoa(plaintext), key);
    return sealedData.combined('base64');
  },

  async decryptText(ciphertext, key) {
    // On Android `fromCombined` takes no base64, and decoding it in JavaScript is slow.
    const sealedData = AESSealedData.fromParts(
      ciphertext.slice(0, IV_TEXT_LENGTH),
      ciphertext.slice(IV_TEXT_LENGTH),
      TAG_BYTE_LENGTH,
    );
    const plaintext = atob(await aesDecryptAsync(sealedData, key, { output: 'base64' }));
    // Some Android devices append zero bytes.
    return plaintext.slice(0, sealedData.combinedSize - sealedData.ivSize - sealedData.tagSize);
  },
};
