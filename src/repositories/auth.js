import {
  OAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signOut,
} from 'firebase/auth';
import {awaitRequest} from './common/firebaseErrors';

/** Converts the result of `signIn.getCredential` for Firebase Auth. */
export const createAuthCredential = ({providerId, idToken, rawNonce}) =>
  new OAuthProvider(providerId).credential({idToken, rawNonce});

export const createAuthRepository = ({auth}) => ({
  subscribeToUserId: onChange =>
    onAuthStateChanged(auth, user => onChange(user?.uid ?? null)),

  signIn: credential =>
    awaitRequest(signInWithCredential(auth, createAuthCredential(credential))),

  signOut: () => signOut(auth),
});
