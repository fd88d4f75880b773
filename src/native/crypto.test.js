import { nodeCrypto } from '../../dev/testing/nodeCrypto';
import { crypto } from './crypto';

// The native module is empty under Jest. This stand-in appends zero bytes, as some Android devices do.
jest.mock('expo-crypto', () => {
  const { Buffer } = require('node:buffer');
  const { nodeCrypto: aes } = require('../../dev/testing/nodeCrypto');
  return {
    AESSealedData: {
      fromParts(ivText, dataText, tagSize) {
        const iv = Buffer.from(ivText, 'base64');
        const bytes = Buffer.concat([iv, Buffer.from(dataText, 'base64')]);
        return { bytes, combinedSize: bytes.length, ivSize: iv.length, tagSize };
      },
    },
    aesEncryptAsync: async (base64, key) => ({
      combined: () => aes.encryptText(atob(base64), key),
    }),
    aesDecryptAsync: async ({ bytes }, key) =>
      btoa(`${await aes.decryptText(bytes.toString('base64'), key)}\0\0\0`),
  };
});

test('decryption returns the plaintext without the zero bytes that a device appends', async () => {
  const key = await nodeCrypto.importKey(await nodeCrypto.generateKey());

  const ciphertext = await crypto.encryptText('{"name":"Siti"}', key);

  expect(await crypto.decryptText(ciphertext, key)).toBe('{"name":"Siti"}');
});
