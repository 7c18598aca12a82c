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
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCNetInfo: {
    getCurrentState: async () => ({type: 'wifi', isConnected: true}),
  },
  RNCTimePicker: {},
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

/** The native half of fetch. It receives the url, options and body bytes. */
export const startRequest = jest.fn();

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
  ExpoFetchModule: {
    NativeRequest: class {
      start = startRequest;
    },
    NativeResponse: class {
      addListener() {}
      get status() {
        return 400;
      }
      async text() {
        return JSON.stringify({error: {message: 'USER_DISABLED'}});
      }
    },
  },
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
  startRequest.mockClear();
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
