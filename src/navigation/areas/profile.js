import AboutScreen from '../../screens/profile/AboutScreen';
import AccountScreen from '../../screens/profile/AccountScreen';
import EditProfileScreen from '../../screens/profile/EditProfileScreen';
import PermissionsScreen from '../../screens/profile/PermissionsScreen';
import PlanScreen from '../../screens/profile/PlanScreen';
import PreferencesScreen from '../../screens/profile/PreferencesScreen';
import ProfileScreen from '../../screens/profile/ProfileScreen';
import {ROUTES, TABS} from '../routes';

export default {
  sections: [{tabName: TABS.PROFILE, component: ProfileScreen}],
  screens: [
    {name: ROUTES.EDIT_PROFILE, component: EditProfileScreen},
    {name: ROUTES.PLAN, component: PlanScreen, path: 'plan'},
    {name: ROUTES.PERMISSIONS, component: PermissionsScreen},
    {name: ROUTES.PREFERENCES, component: PreferencesScreen},
    {name: ROUTES.ACCOUNT, component: AccountScreen},
    {name: ROUTES.ABOUT, component: AboutScreen},
  ],
};
