import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import ErrorBoundary from './components/common/ErrorBoundary';
import {ReducedMotionProvider} from './context/ReducedMotionContext';
import {ServicesContext} from './context/ServicesContext';
import SessionRoot from './navigation/SessionRoot';
import {darkColors} from './theme/tokens';

/** services implements the interfaces described in ./services.js. */
const App = ({services}) => (
  <GestureHandlerRootView style={styles.root}>
    <SafeAreaProvider>
      <ServicesContext value={services}>
        <ReducedMotionProvider>
          <ErrorBoundary>
            <SessionRoot />
          </ErrorBoundary>
        </ReducedMotionProvider>
      </ServicesContext>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: darkColors.background},
});

export default App;
