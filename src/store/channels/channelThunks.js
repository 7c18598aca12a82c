import {applyTimeout, ignoreError} from '../../utils/promises';
import {callOperation} from '../common/requestEndpoints';
import {selectChannel} from './channelEndpoints';

const LISTENER_TIMEOUT_MS = 5000;

const waitForChannel = async (channelId, getState, channelListChanges) => {
  let unsubscribe;
  const arrival = new Promise(resolve => {
    const resolveIfListed = () =>
      selectChannel(getState(), channelId) && resolve();
    unsubscribe = channelListChanges.subscribe(resolveIfListed);
    resolveIfListed();
  });
  await applyTimeout(arrival, LISTENER_TIMEOUT_MS).catch(ignoreError);
  unsubscribe();
};

/**
 * Runs an operation that adds the user to a channel, and waits for the listener
 * to report it. Otherwise the next screen would briefly deny the membership.
 */
export const callMembershipOperation =
  (operationName, input) =>
  async (dispatch, getState, {channelListChanges}) => {
    const result = await dispatch(callOperation(operationName, input));
    if (result.status !== 'requested') {
      await waitForChannel(result.channelId, getState, channelListChanges);
    }
    return result;
  };
