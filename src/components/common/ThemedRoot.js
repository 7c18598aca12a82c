import {StatusBar, useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {useSettings} from '../../hooks/common/useSettings';
import {darkTheme, lightTheme} from '../../theme/themes';
import ToastHost from './ToastHost';

/** Applies the theme setting to children, the status bar and toasts. */
const ThemedRoot = ({children}) => {
  const {theme} = useSettings();
  const systemScheme = useColorScheme();
  const isLight = (theme === 'system' ? systemScheme : theme) === 'light';
  return (
    <PaperProvider theme={isLight ? lightTheme : darkTheme}>
      <StatusBar barStyle={isLight ? 'dark-content' : 'light-content'} />
      <ToastHost>{children}</ToastHost>
    </PaperProvider>
  );
};

export default ThemedRoot;
