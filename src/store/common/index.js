import {createMediaStore} from '../../repositories/mediaStore';
import {createNetworkRepository} from '../../repositories/network';
import {createServerClock} from '../../repositories/serverClock';
import {ignoreError} from '../../utils/promises';
import audioFocusSlice from './audioFocusSlice';
import draftsSlice, {persistedDraftsSchema} from './draftsSlice';
import {observeState} from './observers';
import outboxSlice from './outboxSlice';
import permissionsSlice from './permissionsSlice';
import {observeReachability} from './reachability';
import settingsSlice, {settingsSchema} from './settingsSlice';
import shellSlice, {selectIsForeground, selectIsOnline} from './shellSlice';

const startClockSynchronization = (store, {repositories}) =>
  observeState(
    store,
    state => selectIsOnline(state) && selectIsForeground(state),
    canSynchronize =>
      canSynchronize &&
      repositories.serverClock.synchronizeClock().catch(ignoreError),
  );

export default {
  slices: [
    shellSlice,
    settingsSlice,
    outboxSlice,
    permissionsSlice,
    audioFocusSlice,
    draftsSlice,
  ],
  persistedSlices: [
    {
      slice: settingsSlice,
      schema: settingsSchema,
      storageName: 'deviceStorage',
    },
    {
      slice: draftsSlice,
      schema: persistedDraftsSchema,
      storageName: 'encryptedStorage',
      storedName: 'chatDrafts',
    },
  ],
  repositories: {
    mediaStore: createMediaStore,
    network: createNetworkRepository,
    serverClock: createServerClock,
  },
  tasks: [startClockSynchronization, observeReachability],
};
