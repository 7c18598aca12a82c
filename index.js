import './src/platform/installGlobals';
import {getReactNativePersistence} from 'firebase/auth';
import {unavailableBilling} from './src/platform/billing';
import {createPhoneServices} from './src/platform/createPhoneServices';
import {readDeployment} from './src/platform/deployment';
import {registerApp} from './src/platform/registerApp';
import {createSignInServices} from './src/platform/signIn';
import {initializeFirebase} from './src/repositories/common/initializeFirebase';

const {config, firebaseOptions, googleClientIds} = readDeployment();
const services = createPhoneServices();

registerApp({
  ...services,
  ...createSignInServices(googleClientIds),
  config,
  billing: unavailableBilling,
  firebase: initializeFirebase({
    options: firebaseOptions,
    persistence: getReactNativePersistence(services.keyValueStorage),
  }),
});
