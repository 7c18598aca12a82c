import OngoingCallButton from '../../components/calls/OngoingCallButton';
import CallScreen from '../../screens/calls/CallScreen';
import {ROUTES} from '../routes';

export default {
  screens: [{name: ROUTES.CALL, component: CallScreen, path: 'call'}],
  overlays: [OngoingCallButton],
};
