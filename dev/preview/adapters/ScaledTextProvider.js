import {createContext, useContext, useSyncExternalStore} from 'react';
import {StyleSheet, Text, TextInput} from 'react-native';
import {TextViewsContext} from '../../../src/context/TextViewsContext.js';

const FontScaleContext = createContext(1);

const useScaledStyle = ({
  allowFontScaling = true,
  maxFontSizeMultiplier = Infinity,
  style,
}) => {
  const scale = Math.min(useContext(FontScaleContext), maxFontSizeMultiplier);
  if (scale === 1 || !allowFontScaling) {
    return style;
  }
  const {fontSize, lineHeight} = StyleSheet.flatten(style);
  return [
    style,
    fontSize && {fontSize: fontSize * scale},
    lineHeight && {lineHeight: lineHeight * scale},
  ];
};

const ScaledText = props => <Text {...props} style={useScaledStyle(props)} />;

const ScaledTextInput = props => (
  <TextInput {...props} style={useScaledStyle(props)} />
);

/** Applies the device's fontScale as a phone does. react-native-web has none. */
const ScaledTextProvider = ({device, children}) => {
  const getFontScale = () => device.getState().fontScale;
  const fontScale = useSyncExternalStore(device.observeState, getFontScale);
  return (
    <TextViewsContext
      value={{Text: ScaledText, TextInput: ScaledTextInput, getFontScale}}>
      <FontScaleContext value={fontScale}>{children}</FontScaleContext>
    </TextViewsContext>
  );
};

export default ScaledTextProvider;
