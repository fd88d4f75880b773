import { nodeCrypto } from '../../testing/nodeCrypto';
import { crypto } from './crypto';

jest.mock('expo-crypto', () => require('../../testing/expoCryptoMock'));

test('decryption returns the plaintext without the zero bytes that a device appends', async () => {
  const key = await nodeCrypto.importKey(await nodeCrypto.generateKey());

  const ciphertext = await crypto.encryptText('{"name":"Siti"}', key);

  expect(await crypto.decryptText(ciphertext, key)).toBe('{"name":"Siti"}');
});
