import * as authSdk from 'firebase/auth';
import * as firestoreSdk from 'firebase/firestore';
import * as functionsSdk from 'firebase/functions';
import {createAuthRepository} from '../../src/repositories/auth.js';
import {createEmulatedFirebase} from '../emulatedFirebase.js';
import {getPorts} from '../environment.js';
import {createTestCredential} from '../fakes/testLogins.js';

const firebase = createEmulatedFirebase({
  ports: getPorts(import.meta.env.PORT_OFFSET),
  persistence: authSdk.inMemoryPersistence,
});

// The Firebase SDK without the app, for the baselines of the benchmarks.
window.baseline = {
  ...firebase,
  firestoreSdk,
  functionsSdk,
  signIn: async login => {
    await createAuthRepository(firebase).signIn(createTestCredential(login));
  },
};
