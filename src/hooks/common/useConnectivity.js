import {useSelector} from 'react-redux';
import {selectIsConnected, selectIsOnline} from '../../store/common/shellSlice';

/** isOnline: the phone has a network. isConnected: no listener is failing either. */
export const useConnectivity = () => ({
  isOnline: useSelector(selectIsOnline),
  isConnected: useSelector(selectIsConnected),
});
