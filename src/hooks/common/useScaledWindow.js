import {useContext} from 'react';
import {useWindowDimensions} from 'react-native';
import {TextViewsContext} from '../../context/TextViewsContext';

/** Returns fontScale, and the window's width and height divided by it. */
export const useScaledWindow = () => {
  const {width, height} = useWindowDimensions();
  const fontScale = useContext(TextViewsContext).getFontScale();
  return {width: width / fontScale, height: height / fontScale, fontScale};
};
