import {requireNativeModule} from 'expo';
import {setAudioModeAsync} from 'expo-audio';
import {Platform} from 'react-native';
import {ignoreError} from '../utils/promises';

/** The native half is in modules/audio-session. */
export const createAudioSession = () => {
  const nativeSession = requireNativeModule('EarshotAudioSession');

  // This call resets the route, so it runs once, before the first setMode.
  const configuration = setAudioModeAsync({
    allowsRecording: true,
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'mixWithOthers',
    // On Android this option makes recording fail if notifications are denied.
    allowsBackgroundRecording: Platform.OS === 'ios',
  }).catch(ignoreError);

  return {
    setMode: async ({isActive, route, keepsScreenOn}) => {
      await configuration;
      await nativeSession.setMode(
        isActive,
        route ?? 'speaker',
        keepsScreenOn ?? false,
      );
    },

    subscribe: onChange => {
      const subscription = nativeSession.addListener('onStatus', onChange);
      nativeSession.reportStatus();
      return () => subscription.remove();
    },
  };
};
