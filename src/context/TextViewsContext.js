import {createContext} from 'react';
import {PixelRatio, Text, TextInput} from 'react-native';

/** The views that draw text, and their scale. An entry point can provide others. */
export const TextViewsContext = createContext({
  Text,
  TextInput,
  getFontScale: () => PixelRatio.getFontScale(),
});
