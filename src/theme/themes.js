import {DarkTheme, DefaultTheme} from '@react-navigation/native';
import {darkColors, lightColors} from './tokens';

// Paper's Switch reads only these fields. Importing one of Paper's base themes
// would put every Paper component in the bundle.
const createTheme = (navigationTheme, colors) => ({
  isV3: true,
  dark: navigationTheme.dark,
  colors,
  navigation: {
    ...navigationTheme,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.outline,
      notification: colors.danger,
    },
  },
});

export const darkTheme = createTheme(DarkTheme, darkColors);
export const lightTheme = createTheme(DefaultTheme, lightColors);
