import {NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {renderAsync} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Provider} from 'react-redux';
import ThemedRoot from '../../src/components/common/ThemedRoot';
import {ReducedMotionProvider} from '../../src/context/ReducedMotionContext';
import {ServicesContext} from '../../src/context/ServicesContext';
import {createTestSession} from './testSession';

const Stack = createStackNavigator();

/**
 * Renders Screen in a test session. `navigations` collects `{name, params}` of
 * each navigation to another screen.
 */
export const renderScreen = async (Screen, {params, ...options} = {}) => {
  const session = await createTestSession(options);
  const navigations = [];
  const handleAction = ({type, payload}) =>
    navigations.push({name: payload?.name ?? type, params: payload?.params});

  await renderAsync(
    <GestureHandlerRootView>
      <ServicesContext value={session.services}>
        <ReducedMotionProvider>
          <Provider store={session.store}>
            <ThemedRoot>
              <NavigationContainer onUnhandledAction={handleAction}>
                <Stack.Navigator
                  screenOptions={{headerShown: false, animation: 'none'}}>
                  <Stack.Screen
                    name="Subject"
                    component={Screen}
                    initialParams={params}
                  />
                </Stack.Navigator>
              </NavigationContainer>
            </ThemedRoot>
          </Provider>
        </ReducedMotionProvider>
      </ServicesContext>
    </GestureHandlerRootView>,
  );
  return {...session, navigations};
};
