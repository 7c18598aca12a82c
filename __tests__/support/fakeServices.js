import {View} from 'react-native';
import {createDevice} from '../../dev/fakes/device';
import {createDeviceServices} from '../../dev/fakes/deviceServices';
import {createFakeStorage, createMemoryStorage} from '../../dev/fakes/storage';

/** Returns `{device, services}`. overrides replaces methods of a service. */
export const createFakeServices = (deviceState, overrides = {}) => {
  const device = createDevice(deviceState);
  const services = {
    ...createDeviceServices(device),
    ...createFakeStorage(createMemoryStorage(), 'phone'),
    subtle: crypto.subtle,
    files: {
      persistFile: async uri => uri,
      restoreFile: async () => {},
      getPersistedUri: key => key,
      removeFile: async uri => device.emitEvent('fileRemoved', {uri}),
      removeAllFiles: async () => device.emitEvent('allFilesRemoved'),
    },
    player: {
      playTone: name => {
        device.emitEvent('tonePlayed', {name});
        return () => device.emitEvent('toneStopped', {name});
      },
    },
    views: {
      DateTimePicker: View,
      MapView: View,
      VideoPlayer: View,
      VideoTrackView: View,
    },
  };
  for (const [name, methods] of Object.entries(overrides)) {
    services[name] = {...services[name], ...methods};
  }
  return {device, services};
};
