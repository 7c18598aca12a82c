import {DAY_MS} from '../../../shared/time.js';
import {requireUser} from '../common/users.js';

const CREDENTIAL_LIFETIME_MS = DAY_MS;

/** iceTransportPolicy is the policy for connections between strangers. */
export const getIceConfiguration = async (context, userId) => {
  const {clock, turn} = context;
  await requireUser(context, userId);
  return {
    iceServers: turn.getIceServers(
      userId,
      clock.now() + CREDENTIAL_LIFETIME_MS,
    ),
    iceTransportPolicy: turn.strangerTransportPolicy,
  };
};
