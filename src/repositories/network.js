import {disableNetwork, enableNetwork} from 'firebase/firestore';

export const createNetworkRepository = ({db}) => ({
  /** Firestore receives no connectivity events, and backs off for up to 60 s. */
  restartStreams: async () => {
    await disableNetwork(db);
    await enableNetwork(db);
  },
});
