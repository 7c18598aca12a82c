// Increment this only together with a migration of the stored values.
const FORMAT_VERSION = 1;

const PLAINTEXT_CODEC = {encode: text => text, decode: text => text};

/** Stores JSON values under `earshot/v<version>/<namespace>/<key>`. */
export const createJsonStorage = (
  keyValueStorage,
  namespace,
  codec = PLAINTEXT_CODEC,
) => {
  const prefix = `earshot/v${FORMAT_VERSION}/${namespace}/`;
  let isDestroyed = false;

  const getKeys = async (keyPrefix = '') =>
    (await keyValueStorage.getAllKeys())
      .filter(key => key.startsWith(prefix + keyPrefix))
      .map(key => key.slice(prefix.length));

  const removeValue = key => keyValueStorage.removeItem(prefix + key);

  return {
    getKeys,
    removeValue,

    /** Returns null for a missing, corrupt or unreadable value. */
    readValue: async key => {
      try {
        const text = await keyValueStorage.getItem(prefix + key);
        return text === null ? null : JSON.parse(codec.decode(text));
      } catch {
        return null;
      }
    },

    writeValue: async (key, value) => {
      if (!isDestroyed) {
        const text = codec.encode(JSON.stringify(value));
        await keyValueStorage.setItem(prefix + key, text);
      }
    },

    /** Removes every value, and ignores writes from work still in progress. */
    destroyStorage: async () => {
      isDestroyed = true;
      await Promise.all((await getKeys()).map(removeValue));
    },
  };
};
