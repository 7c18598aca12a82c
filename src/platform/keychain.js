import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const getScope = (name, {isSynced = false} = {}) => ({
  service: name,
  cloudSync: isSynced,
});

// When Android's Keystore has lost a key, its secret is gone for good. The
// library reports that and transient failures under one code.
const ignoreLostSecret = error => {
  if (!error.message.includes('Authentication tag verification failed')) {
    throw error;
  }
};

export const keychain = {
  getSecret: async (name, options) => {
    const credentials = await getGenericPassword(getScope(name, options)).catch(
      ignoreLostSecret,
    );
    return credentials ? credentials.password : null;
  },

  // The outbox reads secrets while the screen is locked.
  setSecret: (name, value, options) =>
    setGenericPassword(name, value, {
      ...getScope(name, options),
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      accessible: options?.isSynced
        ? ACCESSIBLE.AFTER_FIRST_UNLOCK
        : ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),

  removeSecret: (name, options) =>
    resetGenericPassword(getScope(name, options)),
};
