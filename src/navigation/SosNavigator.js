import {NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useEffect} from 'react';
import {Portal, useTheme} from 'react-native-paper';
import SosFallback from '../components/sos/SosFallback';
import {useSosActions, useSosAlert} from '../hooks/sos/useSosAlert';
import sos from './areas/sos';
import {ROUTES} from './routes';

const Stack = createStackNavigator();

const FALLBACK_ROUTE = 'Fallback';
const ALERT_STATE = {
  routes: [{name: FALLBACK_ROUTE}, {name: ROUTES.SOS_TRIGGER}],
};
const SCREEN_OPTIONS = {
  headerShown: false,
  cardStyle: {flex: 1},
  animation: 'none',
};

/**
 * Adds the SOS button and its screens to children, for the states of a signed-in
 * user in which SignedInNavigator cannot render.
 */
const SosNavigator = ({children}) => {
  const theme = useTheme();
  const alert = useSosAlert();
  const {openOwnAlert} = useSosActions();

  // The navigator that replaces this one must show a running countdown or SOS.
  useEffect(() => openOwnAlert, [openOwnAlert]);

  return (
    <NavigationContainer
      theme={theme.navigation}
      initialState={alert ? ALERT_STATE : undefined}>
      <Portal.Host>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name={FALLBACK_ROUTE}>
            {() => <SosFallback>{children}</SosFallback>}
          </Stack.Screen>
          {sos.screens.map(({path, ...screen}) => (
            <Stack.Screen key={screen.name} {...screen} />
          ))}
        </Stack.Navigator>
      </Portal.Host>
    </NavigationContainer>
  );
};

export default SosNavigator;
