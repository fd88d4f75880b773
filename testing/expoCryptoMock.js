// expo-crypto on Node's AES. Its native module is empty under Jest.
import { Buffer } from 'node:buffer';

import { nodeCrypto } from './nodeCrypto';

export const randomUUID = nodeCrypto.createId;

export const AESEncryptionKey = {
  generate: async () => ({ encoded: nodeCrypto.generateKey }),
  import: nodeCrypto.importKey,
};

export const AESSealedData = {
  fromParts(ivText, dataText, tagSize) {
    const iv = Buffer.from(ivText, 'base64');
    const bytes = Buffer.concat([iv, Buffer.from(dataText, 'base64')]);
    return { bytes, combinedSize: bytes.length, ivSize: iv.length, tagSize };
  },
};

export async function aesEncryptAsync(base64, key) {
  return { combined: () => nodeCrypto.encryptText(atob(base64), key) };
}

/** Appends zero bytes, as some Android devices do. */
export async function aesDecryptAsync({ bytes }, key) {
  return btoa(`${await nodeCrypto.decryptText(bytes.toString('base64'), key)}\0\0\0`);
}
