import {NavigationContext} from '@react-navigation/native';
import {useCallback, useContext, useSyncExternalStore} from 'react';
import {Portal} from 'react-native-paper';
import ModalPanel from './ModalPanel';

/**
 * Shows children above everything while isVisible. It hides while another screen
 * covers its own, so that it never obscures an incoming call or an SOS.
 */
const ModalLayer = ({isVisible, ...props}) => {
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
  const isFocused = useSyncExternalStore(
    subscribeToFocus,
    () => navigation?.isFocused() ?? true,
  );

  return isVisible && isFocused ? (
    <Portal>
      <NavigationContext value={navigation}>
        <ModalPanel {...props} />
      </NavigationContext>
    </Portal>
  ) : null;
};

export default ModalLayer;
