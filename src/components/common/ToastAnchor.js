import {useContext, useEffect, useState} from 'react';
import {View} from 'react-native';
import {ToastAnchorContext} from '../../context/ToastAnchorContext';
import {useIsScreenFocused} from '../../hooks/common/useIsScreenFocused';

/** Toasts appear below children, a screen's header, while that screen is focused. */
const ToastAnchor = ({children}) => {
  const setAnchorHeight = useContext(ToastAnchorContext);
  const isFocused = useIsScreenFocused();
  const [height, setHeight] = useState(null);

  useEffect(() => {
    if (isFocused && height !== null) {
      setAnchorHeight(height);
    }
  }, [height, isFocused, setAnchorHeight]);

  return (
    <View onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}>
      {children}
    </View>
  );
};

export default ToastAnchor;
