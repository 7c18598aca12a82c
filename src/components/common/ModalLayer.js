import {NavigationContext} from '@react-navigation/native';
import {useContext} from 'react';
import {Portal} from 'react-native-paper';
import {useIsScreenFocused} from '../../hooks/common/useIsScreenFocused';
import ModalPanel from './ModalPanel';

/**
 * Shows children above everything while isVisible. It hides while another screen
 * covers its own, so that it never obscures an incoming call or an SOS.
 */
const ModalLayer = ({isVisible, ...props}) => {
  const navigation = useContext(NavigationContext);
  const isFocused = useIsScreenFocused();

  return isVisible && isFocused ? (
    <Portal>
      <NavigationContext value={navigation}>
        <ModalPanel {...props} />
      </NavigationContext>
    </Portal>
  ) : null;
};

export default ModalLayer;
