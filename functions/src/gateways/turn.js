import {createHmac} from 'node:crypto';

/**
 * Issues credentials by coturn's shared-secret scheme (`use-auth-secret`).
 * With no urls, a relay-only connection has no candidates and never connects.
 */
export const createTurnGateway = ({urls, sharedSecret}) => ({
  strangerTransportPolicy: 'relay',

  getIceServers: (userId, expiresAtMs) => {
    if (urls.length === 0) {
      return [];
    }
    const username = `${Math.floor(expiresAtMs / 1000)}:${userId}`;
    const credential = createHmac('sha1', sharedSecret)
      .update(username)
      .digest('base64');
    return [{urls, username, credential}];
  },
});
