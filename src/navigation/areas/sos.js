import ReceivedSosButton from '../../components/sos/ReceivedSosButton';
import SosButton from '../../components/sos/SosButton';
import SosAddPhoneScreen from '../../screens/sos/SosAddPhoneScreen';
import SosAddUserScreen from '../../screens/sos/SosAddUserScreen';
import SosCountryScreen from '../../screens/sos/SosCountryScreen';
import SosPhoneContactsScreen from '../../screens/sos/SosPhoneContactsScreen';
import SosReceivedScreen from '../../screens/sos/SosReceivedScreen';
import SosSetupScreen from '../../screens/sos/SosSetupScreen';
import SosTriggerScreen from '../../screens/sos/SosTriggerScreen';
import {ROUTES} from '../routes';

// An accidental swipe must neither cancel a countdown nor dismiss an alert.
const ALERT_OPTIONS = {gestureEnabled: false, animation: 'none'};

export default {
  screens: [
    {name: ROUTES.SOS_SETUP, component: SosSetupScreen, path: 'sos/setup'},
    {name: ROUTES.SOS_ADD_USER, component: SosAddUserScreen},
    {name: ROUTES.SOS_ADD_PHONE, component: SosAddPhoneScreen},
    {name: ROUTES.SOS_PHONE_CONTACTS, component: SosPhoneContactsScreen},
    {name: ROUTES.SOS_COUNTRY, component: SosCountryScreen},
    {
      name: ROUTES.SOS_TRIGGER,
      component: SosTriggerScreen,
      path: 'sos/status',
      options: ALERT_OPTIONS,
    },
    {
      name: ROUTES.SOS_RECEIVED,
      component: SosReceivedScreen,
      path: 'sos/alerts/:eventId',
      options: ALERT_OPTIONS,
      getId: ({params}) => params.eventId,
    },
  ],
  dockItems: [ReceivedSosButton, SosButton],
};
