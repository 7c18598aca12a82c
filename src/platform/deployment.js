import {Platform} from 'react-native';
import appManifest from '../../app.json';

/** Returns the values from .env, or throws with the names of the missing ones. */
export const readDeployment = () => {
  // The bundler replaces only expressions of the form process.env.NAME.
  const values = {
    FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    GOOGLE_WEB_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    SUPPORT_URL: process.env.EXPO_PUBLIC_SUPPORT_URL,
    PRIVACY_URL: process.env.EXPO_PUBLIC_PRIVACY_URL,
    ...(Platform.OS === 'ios' && {
      GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    }),
  };
  const missingNames = Object.keys(values)
    .filter(name => !values[name])
    .map(name => `EXPO_PUBLIC_${name}`);
  if (missingNames.length > 0) {
    throw new Error(`Missing from .env: ${missingNames.join(', ')}`);
  }

  return {
    config: {
      appVersion: appManifest.expo.version,
      supportUrl: values.SUPPORT_URL,
      privacyUrl: values.PRIVACY_URL,
    },
    firebaseOptions: {
      projectId: values.FIREBASE_PROJECT_ID,
      apiKey: values.FIREBASE_API_KEY,
    },
    googleClientIds: {
      webClientId: values.GOOGLE_WEB_CLIENT_ID,
      iosClientId: values.GOOGLE_IOS_CLIENT_ID,
    },
  };
};
