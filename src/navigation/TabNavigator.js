import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {TABS} from './routes';
import TabBar from './TabBar';
import TabScreen from './TabScreen';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

const TabNavigator = () => (
  <Tab.Navigator screenOptions={{headerShown: false}} tabBar={renderTabBar}>
    {Object.values(TABS).map(name => (
      <Tab.Screen key={name} name={name} component={TabScreen} />
    ))}
  </Tab.Navigator>
);

export default TabNavigator;
