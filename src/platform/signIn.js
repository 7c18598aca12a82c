import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, randomBytes, utf8ToBytes} from '@noble/hashes/utils.js';
import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {signInAsync} from 'expo-apple-authentication';
import {Platform} from 'react-native';

const googleSignIn = {
  providerName: 'Google',
  getCredential: async () => {
    await GoogleSignin.hasPlayServices();
    // Without this, Android reuses the previous account and shows no chooser.
    await GoogleSignin.signOut();
    const {type, data} = await GoogleSignin.signIn();
    return type === 'success'
      ? {providerId: 'google.com', idToken: data.idToken}
      : null;
  },
  signOut: () => GoogleSignin.signOut(),
};

const appleSignIn = {
  providerName: 'Apple',
  getCredential: async () => {
    const rawNonce = bytesToHex(randomBytes(32));
    try {
      const {identityToken, authorizationCode} = await signInAsync({
        nonce: bytesToHex(sha256(utf8ToBytes(rawNonce))),
      });
      return {
        providerId: 'apple.com',
        idToken: identityToken,
        rawNonce,
        authorizationCode,
      };
    } catch (error) {
      if (error.code === 'ERR_REQUEST_CANCELED') {
        return null;
      }
      throw error;
    }
  },
  // Sign in with Apple keeps no session in the app.
  signOut: async () => {},
};

/** Returns `{signIn, linkedSignIn}`. App Store rule 4.8 requires Apple on iOS. */
export const createSignInServices = googleClientIds => {
  GoogleSignin.configure(googleClientIds);
  return Platform.OS === 'ios'
    ? {signIn: appleSignIn, linkedSignIn: googleSignIn}
    : {signIn: googleSignIn, linkedSignIn: null};
};
