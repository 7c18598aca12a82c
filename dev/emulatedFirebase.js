import {connectAuthEmulator} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';
import {initializeFirebase} from '../src/repositories/common/initializeFirebase.js';
import {HOST, PROJECT_ID} from './environment.js';

/** Returns `services.firebase`, connected to the emulators. */
export const createEmulatedFirebase = ({ports, persistence, appName}) => {
  const firebase = initializeFirebase({
    options: {projectId: PROJECT_ID, apiKey: 'development'},
    persistence,
    appName,
  });
  connectAuthEmulator(firebase.auth, `http://${HOST}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firebase.db, HOST, ports.firestore);
  connectFunctionsEmulator(firebase.functions, HOST, ports.functions);
  return firebase;
};
