import {useDispatch, useSelector} from 'react-redux';
import {getSafetyCode} from '../../crypto/safetyCode';
import {
  selectIdentityKey,
  selectVerifiedKeys,
  verificationChanged,
} from '../../store/chats/identitySlice';
import {useUserId} from '../auth/useUser';

/** digitGroups is null unless both users have an identity. */
export const useSafetyCode = (chat, peerId) => {
  const dispatch = useDispatch();
  const userId = useUserId();
  // The user's half comes from this phone, so a substituted key changes the code.
  const ownKey = useSelector(selectIdentityKey);
  const peerKey = chat.identityKeys[peerId];
  const verifiedKey = useSelector(selectVerifiedKeys)[peerId];
  return {
    digitGroups:
      ownKey && peerKey
        ? getSafetyCode([userId, peerId], {[userId]: ownKey, [peerId]: peerKey})
        : null,
    isVerified: Boolean(verifiedKey) && verifiedKey === peerKey,
    setVerified: isVerified =>
      dispatch(
        verificationChanged({
          userId: peerId,
          identityKey: isVerified ? peerKey : null,
        }),
      ),
  };
};

/** Returns the id of a member whose identity differs from the verified one. */
export const useChangedMemberId = ({identityKeys}) => {
  const verifiedKeys = useSelector(selectVerifiedKeys);
  return Object.keys(identityKeys).find(
    id => verifiedKeys[id] && verifiedKeys[id] !== identityKeys[id],
  );
};
