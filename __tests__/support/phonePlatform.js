import {AppState, Platform} from 'react-native';

/** Sets Platform.OS until jest.restoreAllMocks or the next call. */
export const setPlatform = platform =>
  jest.replaceProperty(Platform, 'OS', platform);

/** Changes the app state, and notifies the listeners added since the last clearAllMocks. */
export const setAppState = appState => {
  AppState.currentState = appState;
  for (const [, listener] of AppState.addEventListener.mock.calls) {
    listener(appState);
  }
};
