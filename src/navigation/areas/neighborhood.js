import ConnectHeaderActions from '../../components/neighborhood/ConnectHeaderActions';
import NearbyHeaderActions from '../../components/neighborhood/NearbyHeaderActions';
import ChooseAreaScreen from '../../screens/neighborhood/ChooseAreaScreen';
import ConnectScreen from '../../screens/neighborhood/ConnectScreen';
import NeighborhoodScreen from '../../screens/neighborhood/NeighborhoodScreen';
import ProProfileEditorScreen from '../../screens/neighborhood/ProProfileEditorScreen';
import ProProfileScreen from '../../screens/neighborhood/ProProfileScreen';
import {ROUTES, TABS} from '../routes';

export default {
  sections: [
    {
      tabName: TABS.NEIGHBORHOOD,
      label: 'Posts',
      component: NeighborhoodScreen,
      headerActions: NearbyHeaderActions,
    },
    {
      tabName: TABS.NEIGHBORHOOD,
      label: 'Connect',
      component: ConnectScreen,
      headerActions: ConnectHeaderActions,
    },
  ],
  screens: [
    {name: ROUTES.CHOOSE_AREA, component: ChooseAreaScreen},
    {name: ROUTES.PRO_PROFILE, component: ProProfileScreen},
    {name: ROUTES.PRO_PROFILE_EDITOR, component: ProProfileEditorScreen},
  ],
};
