import {useTheme} from 'react-native-paper';

const stylesByFactory = new WeakMap();

export const useColors = () => useTheme().colors;

/** Returns createStyles(colors), computed once per theme for all instances. */
export const useThemedStyles = createStyles => {
  const {colors, dark} = useTheme();
  if (stylesByFactory.get(createStyles)?.dark !== dark) {
    stylesByFactory.set(createStyles, {dark, styles: createStyles(colors)});
  }
  return stylesByFactory.get(createStyles).styles;
};
