import RadioDockItem from '../../components/radio/RadioDockItem';
import ChannelScreen from '../../screens/radio/ChannelScreen';
import ClipHistoryScreen from '../../screens/radio/ClipHistoryScreen';
import {ROUTES} from '../routes';

export default {
  screens: [
    {
      name: ROUTES.CHANNEL,
      component: ChannelScreen,
      path: 'channels/:channelId',
    },
    {name: ROUTES.CLIP_HISTORY, component: ClipHistoryScreen},
  ],
  dockItems: [RadioDockItem],
};
