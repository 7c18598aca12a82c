import {
  disableNetwork,
  doc,
  enableNetwork,
  onSnapshot,
} from 'firebase/firestore';
import {ignoreError} from '../utils/promises';

export const createNetworkRepository = ({db, userId}) => ({
  /**
   * Firestore receives no connectivity events, and backs off for up to 60 s. Both
   * steps enter its queue at once, since a read between them would fail.
   */
  restartStreams: () => Promise.all([disableNetwork(db), enableNetwork(db)]),

  /** Shares the session's listener on the user's profile, so it adds no read. */
  subscribeToReachability: onChange =>
    onSnapshot(
      doc(db, 'users', userId),
      {includeMetadataChanges: true},
      ({metadata}) => onChange(!metadata.fromCache),
      ignoreError,
    ),
});
