import { encodeJson } from './encodeJson';

const FORMAT_VERSION = 1;
const CACHE_KEY_PATTERN = /^purnama\/v\d+\/[^/]+\/[^/]+\/cache\//;

/** Base64 adds a third, and Android cannot read back a value over 2 MB. */
export const MAX_TEXT_LENGTH = 1_400_000;

const getKeyPrefix = (user) =>
  `purnama/v${FORMAT_VERSION}/${user.id}/${user.facilityId ?? 'none'}/`;

/** The key outlives a sign-out, because the user's queue and drafts do. */
async function loadEncryptionKey({ secureStore, crypto }, userId) {
  const keyName = `purnama.key.${userId}`;
  let encodedKey = await secureStore.getItem(keyName);
  if (!encodedKey) {
    encodedKey = await crypto.generateKey();
    await secureStore.setItem(keyName, encodedKey);
  }
  return crypto.importKey(encodedKey);
}

/** Removes every namespace under `cache/`, of all users except `keptUser`. */
export async function eraseCaches({ keyValueStore }, keptUser) {
  const isKept = (key) => keptUser && key.startsWith(getKeyPrefix(keptUser));
  const allKeys = await keyValueStore.getAllKeys();
  const keys = allKeys.filter((key) => CACHE_KEY_PATTERN.test(key) && !isKept(key));
  if (keys.length > 0) await keyValueStore.multiRemove(keys);
}

/** Opens the encrypted storage of `user` in her current facility. */
export async function openUserStorage(platform, user) {
  const { keyValueStore, crypto } = platform;
  const encryptionKey = await loadEncryptionKey(platform, user.id);
  const runningWrites = new Set();
  let isClosed = false;

  async function trackWrite(startWrite) {
    if (isClosed) throw new Error('user storage is closed');
    const write = startWrite();
    runningWrites.add(write);
    await write.finally(() => runningWrites.delete(write));
  }

  function getNamespace(namespace) {
    const prefix = `${getKeyPrefix(user)}${namespace}/`;

    /** Returns null for a missing or corrupt value. Rejects when the store itself fails. */
    async function readText(name) {
      const ciphertext = await keyValueStore.getItem(prefix + name);
      return ciphertext ? crypto.decryptText(ciphertext, encryptionKey).catch(() => null) : null;
    }

    function writeText(name, text) {
      return trackWrite(async () => {
        if (text.length > MAX_TEXT_LENGTH) {
          throw new RangeError(`text length ${text.length} exceeds ${MAX_TEXT_LENGTH}`);
        }
        await keyValueStore.setItem(prefix + name, await crypto.encryptText(text, encryptionKey));
      });
    }

    async function removeItems(names) {
      if (names.length === 0) return;
      await trackWrite(() => keyValueStore.multiRemove(names.map((name) => prefix + name)));
    }

    async function listNames() {
      const keys = await keyValueStore.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    }

    return {
      readText,
      writeText,
      removeItems,
      listNames,
      readItem: async (name) => JSON.parse(await readText(name)),
      writeItem: async (name, value) => writeText(name, encodeJson(value)),
      removeItem: (name) => removeItems([name]),
    };
  }

  return {
    getNamespace,

    /** Waits for running writes and refuses later ones, so none can follow `eraseCaches`. */
    async close() {
      isClosed = true;
      await Promise.allSettled(Array.from(runningWrites));
    },
  };
}
