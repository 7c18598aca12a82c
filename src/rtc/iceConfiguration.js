import {HOUR_MS} from '../../functions/shared/time';

const REFRESH_INTERVAL_MS = HOUR_MS;

/** Returns getIceConfiguration(isStranger), which shares one server request. */
export const createIceConfigurationSource = fetchConfiguration => {
  let request = null;
  let requestedAt = 0;

  return async isStranger => {
    if (!request || Math.abs(Date.now() - requestedAt) > REFRESH_INTERVAL_MS) {
      requestedAt = Date.now();
      request = fetchConfiguration().catch(error => {
        request = null;
        throw error;
      });
    }
    const {iceServers, iceTransportPolicy} = await request;
    return {
      iceServers,
      iceTransportPolicy: isStranger ? iceTransportPolicy : 'all',
      bundlePolicy: 'max-bundle',
    };
  };
};
