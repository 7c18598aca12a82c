import {randomFillSync} from 'node:crypto';
import {createNativeStub, registerNativeStub} from './nativeStubs';

const REACT_NATIVE_MODULES = {
  ImagePicker: {},
  NotifeeApiModule: {},
  QuickBase64: {},
  RCTContacts: {},
  ReactNativeFs: {},
  RNCAsyncStorage: {
    multiGet: (keys, callback) => callback(null, []),
    multiSet: (entries, callback) => callback(null),
    multiRemove: (keys, callback) => callback(null),
    getAllKeys: callback => callback(null, []),
  },
  RNCClipboard: {},
  RNCNetInfo: {
    getCurrentState: async () => ({type: 'wifi', isConnected: true}),
  },
  RNDocumentPicker: {},
  RNGoogleSignin: {signIn: async () => ({idToken: 'google-token'})},
  RNKeychainManager: {},
  RNMapsAirModule: {},
  RNPermissions: {
    check: async () => 'denied',
    checkNotifications: async () => ({status: 'denied'}),
  },
  RNShare: {},
  WebRTCModule: {},
};

const EXPO_MODULES = {
  EarshotAudioSession: {},
  ExpoAppleAuthentication: {
    requestAsync: async () => ({
      identityToken: 'apple-token',
      authorizationCode: 'code',
      user: 'user',
    }),
  },
  ExpoAsset: {},
  ExpoAudio: {AudioPlayer: class {}, AudioRecorder: class {}},
  ExpoImageManipulator: {},
  ExpoLocalization: {},
  ExpoLocation: {},
  ExponentConstants: {manifest: null},
  ExpoTaskManager: {EVENT_NAME: 'TaskManager.executeTask'},
  ExpoVideoThumbnails: {},
  FileSystem: {FileSystemFile: class {}, FileSystemDirectory: class {}},
};

/** Replaces the native half of every library, so that its JavaScript half runs. */
export const installNativeRuntime = () => {
  for (const [name, members] of Object.entries(REACT_NATIVE_MODULES)) {
    registerNativeStub(name, members);
  }

  const addListener = () => ({remove: () => {}});
  global.expo = {
    EventEmitter: class {
      addListener = addListener;
    },
    NativeModule: class {},
    SharedObject: class {},
    SharedRef: class {},
    getViewConfig: () => ({validAttributes: {}, directEventTypes: {}}),
    modules: Object.fromEntries(
      Object.entries(EXPO_MODULES).map(([name, members]) => [
        name,
        createNativeStub({addListener, ...members}),
      ]),
    ),
  };

  jest.doMock('react-native-nitro-modules', () => ({
    NitroModules: {
      createHybridObject: () => createNativeStub({randomFillSync}),
    },
  }));
};
