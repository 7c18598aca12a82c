import {callMembershipOperation} from '../../store/channels/channelThunks';
import {useAction} from '../common/useAction';

/** Like useOperation, but succeeds once the new channel is in the list. */
export const useMembershipOperation = (operationName, callbacks) =>
  useAction(input => callMembershipOperation(operationName, input), callbacks);
