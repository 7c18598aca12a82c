import NotificationSettingsScreen from '../../screens/notifications/NotificationSettingsScreen';
import {ROUTES} from '../routes';

export default {
  screens: [
    {name: ROUTES.NOTIFICATION_SETTINGS, component: NotificationSettingsScreen},
  ],
};
