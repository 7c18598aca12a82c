import {ignoreError} from '../../utils/promises';
import {observeListener, observeState} from '../common/observers';
import {errorReported, selectIsForeground} from '../common/shellSlice';
import {selectListedChats} from './chatEndpoints';
import {selectConfirmedKey, selectIsLocked} from './identitySlice';
import {
  enqueueIdentityPublication,
  loadIdentity,
  publishFirstIdentity,
  restoreSyncedIdentity,
} from './identityThunks';
import {getPublishedIdentity} from './keyEndpoints';

export const initializeIdentity = store => {
  const runThunk = thunk =>
    store.dispatch(thunk).catch(error => store.dispatch(errorReported(error)));
  let isFirstValue = true;

  runThunk(loadIdentity());
  return observeListener(store, getPublishedIdentity, undefined, identity => {
    // An identity that disappears later belongs to a deleted account.
    const isNewUser = isFirstValue && identity === null;
    isFirstValue = false;
    if (isNewUser) {
      runThunk(publishFirstIdentity());
    }
  });
};

/** A code that the server can still refuse must not replace the valid backup. */
export const backUpConfirmedIdentity = (store, {keyring}) =>
  observeState(store, selectConfirmedKey, identityKey => {
    if (identityKey) {
      keyring
        .backUpIdentity()
        .catch(error => store.dispatch(errorReported(error)));
    }
  });

/** iCloud Keychain can deliver the code after the app has started. */
export const unlockFromBackup = store =>
  observeState(
    store,
    state => selectIsLocked(state) && selectIsForeground(state),
    needsIdentity => {
      if (needsIdentity) {
        store
          .dispatch(restoreSyncedIdentity())
          .catch(error => store.dispatch(errorReported(error)));
      }
    },
  );

/** A chat created during a change of identity can hold the previous one. */
export const repairChatIdentities = (store, {userId}) => {
  const selectOutdatedChat = state => {
    const identityKey = selectConfirmedKey(state);
    return (
      identityKey &&
      selectListedChats(state)?.find(
        chat =>
          !chat.deletedMemberId && chat.identityKeys[userId] !== identityKey,
      )
    );
  };
  return observeState(store, selectOutdatedChat, chat => {
    if (chat) {
      const identityKey = selectConfirmedKey(store.getState());
      store
        .dispatch(enqueueIdentityPublication(identityKey))
        .catch(ignoreError);
    }
  });
};
