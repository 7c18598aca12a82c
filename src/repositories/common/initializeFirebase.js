import {initializeApp} from 'firebase/app';
import {initializeAuth} from 'firebase/auth';
import {getFirestore} from 'firebase/firestore';
import {getFunctions} from 'firebase/functions';

/** Returns `services.firebase`. persistence keeps the user signed in. */
export const initializeFirebase = ({options, persistence, appName}) => {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, {persistence}),
    db: getFirestore(app),
    functions: getFunctions(app),
  };
};
