/** Returns the part of the Web Storage interface that createFakeStorage uses. */
export const createMemoryStorage = () => {
  const values = new Map();
  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: key => values.delete(key),
    key: index => [...values.keys()][index],
    get length() {
      return values.size;
    },
  };
};

/** Returns the keyValueStorage and keychain services of the phone phoneId. */
export const createFakeStorage = (webStorage, phoneId) => {
  const storagePrefix = `${phoneId}:storage:`;
  const keychainPrefix = `${phoneId}:keychain:`;
  return {
    keyValueStorage: {
      getItem: async key => webStorage.getItem(storagePrefix + key),
      setItem: async (key, value) =>
        webStorage.setItem(storagePrefix + key, value),
      removeItem: async key => webStorage.removeItem(storagePrefix + key),
      getAllKeys: async () =>
        Array.from({length: webStorage.length}, (_, index) =>
          webStorage.key(index),
        )
          .filter(key => key.startsWith(storagePrefix))
          .map(key => key.slice(storagePrefix.length)),
    },
    keychain: {
      getSecret: async name => webStorage.getItem(keychainPrefix + name),
      setSecret: async (name, value) =>
        webStorage.setItem(keychainPrefix + name, value),
      removeSecret: async name => webStorage.removeItem(keychainPrefix + name),
    },
  };
};
