import {NavigationContext} from '@react-navigation/native';
import {useCallback, useContext, useSyncExternalStore} from 'react';

/** Unlike useIsFocused, this also works outside a navigator, where it is true. */
export const useIsScreenFocused = () => {
  const navigation = useContext(NavigationContext);
  const subscribeToFocus = useCallback(
    onChange => {
      const removeListeners = ['focus', 'blur'].map(eventName =>
        navigation?.addListener(eventName, onChange),
      );
      return () => removeListeners.forEach(remove => remove?.());
    },
    [navigation],
  );
  return useSyncExternalStore(
    subscribeToFocus,
    () => navigation?.isFocused() ?? true,
  );
};
