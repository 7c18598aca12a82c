import {DarkTheme, DefaultTheme} from '@react-navigation/native';
import {MD3DarkTheme, MD3LightTheme} from 'react-native-paper';
import {darkColors, lightColors} from './tokens';

const createTheme = (paperTheme, navigationTheme, colors) => ({
  ...paperTheme,
  colors: {
    ...paperTheme.colors,
    ...colors,
    onPrimary: colors.onFill,
    onPrimaryContainer: colors.text,
    onBackground: colors.text,
    onSurface: colors.text,
    onSurfaceVariant: colors.secondaryText,
    outlineVariant: colors.outline,
    error: colors.dangerText,
    backdrop: colors.scrim,
  },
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

export const darkTheme = createTheme(MD3DarkTheme, DarkTheme, darkColors);
export const lightTheme = createTheme(MD3LightTheme, DefaultTheme, lightColors);
