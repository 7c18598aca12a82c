import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useCallback, useState} from 'react';
import {Portal, useTheme} from 'react-native-paper';
import {useReducedMotion} from '../context/ReducedMotionContext';
import {usePendingLink} from '../hooks/common/usePendingLink';
import {useToast} from '../hooks/common/useToast';
import {overlays, screens} from './areas';
import {findLinkRoute} from './deepLinks';
import {ROUTES} from './routes';
import {extendStackRouter} from './stackRouter';
import TabNavigator from './TabNavigator';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = {headerShown: false, cardStyle: {flex: 1}};

const SignedInNavigator = () => {
  const theme = useTheme();
  const isReducedMotion = useReducedMotion();
  const {showToast} = useToast();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);

  const handleLink = useCallback(
    path => {
      const route = findLinkRoute(path, screens);
      if (route) {
        navigationRef.navigate(route.name, route.params);
      } else {
        showToast({message: 'Earshot can’t open this link.', tone: 'error'});
      }
    },
    [navigationRef, showToast],
  );
  usePendingLink(handleLink, isReady);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme.navigation}
      onReady={() => setIsReady(true)}>
      <Portal.Host>
        <Stack.Navigator
          UNSTABLE_router={extendStackRouter}
          screenOptions={{
            ...SCREEN_OPTIONS,
            ...(isReducedMotion && {animation: 'none'}),
          }}>
          <Stack.Screen name={ROUTES.TABS} component={TabNavigator} />
          {screens.map(({path, ...screen}) => (
            <Stack.Screen key={screen.name} {...screen} />
          ))}
        </Stack.Navigator>
        {overlays.map((Overlay, index) => (
          <Overlay key={index} />
        ))}
      </Portal.Host>
    </NavigationContainer>
  );
};

export default SignedInNavigator;
