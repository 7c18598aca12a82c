// react-native-web has no font scale. The preview gives this module to src/ as
// `react-native`, so that text follows the device's fontScale as on a phone.
import {createContext, useContext, useSyncExternalStore} from 'react';
import {
  StyleSheet,
  Text as WebText,
  TextInput as WebTextInput,
  useWindowDimensions as useWebWindowDimensions,
} from 'react-native-web';

export * from 'react-native-web';

const FontScaleContext = createContext(1);

export const FontScaleProvider = ({device, children}) => {
  const fontScale = useSyncExternalStore(
    device.observeState,
    () => device.getState().fontScale,
  );
  return <FontScaleContext value={fontScale}>{children}</FontScaleContext>;
};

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

export const Text = props => (
  <WebText {...props} style={useScaledStyle(props)} />
);

export const TextInput = props => (
  <WebTextInput {...props} style={useScaledStyle(props)} />
);

export const useWindowDimensions = () => ({
  ...useWebWindowDimensions(),
  fontScale: useContext(FontScaleContext),
});
