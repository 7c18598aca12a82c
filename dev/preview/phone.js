import {browserLocalPersistence} from 'firebase/auth';
import {AppRegistry} from 'react-native';
import App from '../../src/App.js';
import {createAuthRepository} from '../../src/repositories/auth.js';
import {createJsonStorage} from '../../src/storage/jsonStorage.js';
import {createEmulatedFirebase} from '../emulatedFirebase.js';
import {getPorts} from '../environment.js';
import {createDevice} from '../fakes/device.js';
import {createDeviceServices} from '../fakes/deviceServices.js';
import {addSyncedRecoveryCodes} from '../fakes/recoveryCodes.js';
import {createFakeStorage} from '../fakes/storage.js';
import {createTestCredential} from '../fakes/testLogins.js';
import DateTimePicker from './adapters/DateTimePicker.js';
import {createBrowserFiles} from './adapters/files.js';
import MapView from './adapters/MapView.js';
import {simulateNetwork} from './adapters/network.js';
import {createBrowserPickers} from './adapters/pickers.js';
import {createBrowserPlayer} from './adapters/player.js';
import {createBrowserRecorder} from './adapters/recorder.js';
import ScaledTextProvider from './adapters/ScaledTextProvider.js';
import VideoPlayer from './adapters/VideoPlayer.js';
import VideoTrackView from './adapters/VideoTrackView.js';
import {createBrowserWebRtc} from './adapters/webrtc.js';
import {correctListenStreams} from './listenStream.js';

// `id` separates the storage of phones. `state` is the device state as JSON, and
// `signedIn` skips the sign-in screen; both apply to the first launch only.
const parameters = new URLSearchParams(location.search);
const phoneId = parameters.get('id');
const stateKey = `${phoneId}:device`;
const storedState = localStorage.getItem(stateKey);

const device = createDevice(JSON.parse(storedState ?? parameters.get('state')));
simulateNetwork(device);
correctListenStreams();

const {keyValueStorage, keychain} = createFakeStorage(localStorage, phoneId);
const files = createBrowserFiles(device);
const services = {
  ...createDeviceServices(device),
  keyValueStorage,
  keychain: addSyncedRecoveryCodes(keychain, device.getState().syncedLogins),
  firebase: createEmulatedFirebase({
    ports: getPorts(import.meta.env.PORT_OFFSET),
    persistence: browserLocalPersistence,
    appName: phoneId,
  }),
  subtle: crypto.subtle,
  files,
  pickers: createBrowserPickers(files),
  player: createBrowserPlayer(device),
  recorder: createBrowserRecorder(device),
  webrtc: createBrowserWebRtc(device),
  views: {DateTimePicker, MapView, VideoPlayer, VideoTrackView},
};

if (device.getState().settings && !storedState) {
  await createJsonStorage(services.keyValueStorage, 'device').writeValue(
    'state/settings',
    device.getState().settings,
  );
}
if (parameters.has('signedIn') && !storedState) {
  await createAuthRepository(services.firebase).signIn(
    createTestCredential(device.getState().login),
  );
}
device.observeState(state =>
  localStorage.setItem(stateKey, JSON.stringify(state)),
);
window.device = device;
window.frameElement?.dispatchEvent(new Event('deviceready'));

const Phone = () => (
  <ScaledTextProvider device={device}>
    <App services={services} />
  </ScaledTextProvider>
);

AppRegistry.registerComponent('main', () => Phone);
AppRegistry.runApplication('main', {rootTag: document.getElementById('root')});
