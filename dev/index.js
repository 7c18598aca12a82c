import '../src/platform/installGlobals.js';
import {getReactNativePersistence} from 'firebase/auth';
import {Alert} from 'react-native';
import {createPhoneServices} from '../src/platform/createPhoneServices.js';
import {registerApp} from '../src/platform/registerApp.js';
import {createEmulatedFirebase} from './emulatedFirebase.js';
import {DEV_CONFIG, getPorts} from './environment.js';
import {createFakeBilling} from './fakes/billing.js';
import {createDevice} from './fakes/device.js';
import {addSyncedRecoveryCodes} from './fakes/recoveryCodes.js';
import {createTestSignIn} from './fakes/testLogins.js';
import {DEMO_USERS} from './seed/demoUsers.js';

// An Android alert holds at most three buttons.
const LABELS_BY_LOGIN = {
  phone: 'New account',
  [DEMO_USERS.maya.handle]: DEMO_USERS.maya.displayName,
  [DEMO_USERS.alex.handle]: DEMO_USERS.alex.displayName,
};

const device = createDevice();
const services = createPhoneServices();

const chooseLogin = () =>
  new Promise(resolve => {
    const buttons = Object.entries(LABELS_BY_LOGIN).map(([login, text]) => ({
      text,
      onPress: () => {
        device.setState({login});
        resolve(login);
      },
    }));
    Alert.alert('Choose a test login', undefined, buttons, {
      cancelable: true,
      onDismiss: () => resolve(null),
    });
  });

registerApp({
  ...services,
  config: DEV_CONFIG,
  signIn: createTestSignIn(chooseLogin),
  linkedSignIn: null,
  keychain: addSyncedRecoveryCodes(services.keychain),
  billing: createFakeBilling(device),
  firebase: createEmulatedFirebase({
    ports: getPorts(process.env.EXPO_PUBLIC_PORT_OFFSET),
    persistence: getReactNativePersistence(services.keyValueStorage),
  }),
});
