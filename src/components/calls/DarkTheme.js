import {useIsFocused} from '@react-navigation/native';
import {StatusBar} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import {darkTheme} from '../../theme/themes';

/** Screens that show video are dark in both themes. */
const DarkTheme = ({children}) => (
  <ThemeProvider theme={darkTheme}>
    {useIsFocused() && <StatusBar barStyle="light-content" />}
    {children}
  </ThemeProvider>
);

export default DarkTheme;
