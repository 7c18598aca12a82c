import GoLiveButton from '../../components/live/GoLiveButton';
import LiveScreen from '../../screens/live/LiveScreen';
import LiveStreamScreen from '../../screens/live/LiveStreamScreen';
import StreamEditorScreen from '../../screens/live/StreamEditorScreen';
import {ROUTES, TABS} from '../routes';

export default {
  screens: [
    {name: ROUTES.STREAM_EDITOR, component: StreamEditorScreen},
    {
      name: ROUTES.LIVE_STREAM,
      component: LiveStreamScreen,
      path: 'live/:streamId',
      getId: ({params}) => params.streamId,
    },
  ],
  sections: [
    {
      tabName: TABS.FEED,
      label: 'Live',
      component: LiveScreen,
      headerActions: GoLiveButton,
    },
  ],
};
