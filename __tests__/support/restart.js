import {act, screen} from '@testing-library/react-native';
import {foregroundChanged} from '../../src/store/common/shellSlice';

/** Returns the overrides that give a new session the storage of services. */
export const getStorageServices = ({keyValueStorage, keychain}) => ({
  keyValueStorage,
  keychain,
});

/**
 * Hides and kills the rendered app, so that no unmount effect reaches storage.
 * Returns getStorageServices of session.
 */
export const killApp = async ({store, services, stopSession}) => {
  await act(async () => store.dispatch(foregroundChanged(false)));
  await act(async () => stopSession());
  await screen.unmountAsync();
  return getStorageServices(services);
};
