import {useMemo} from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import {getChannelMembers} from '../../store/channels/memberEndpoints';
import {
  selectChannelState,
  selectSpeakerId,
} from '../../store/radio/radioSelectors';
import {useBlockedUserIds} from '../auth/useBlockedUserIds';
import {useUserId} from '../auth/useUser';
import {useListener} from '../common/useListener';

const MAX_LISTED_MEMBER_COUNT = 12;
// The number of members that the narrowest phone shows without scrolling.
const VISIBLE_COUNT = 4;

/** Returns `{id, isOnline, isSpeaking}` for the user, those online, then others. */
export const useRoster = channelId => {
  const userId = useUserId();
  const blockedUserIds = useBlockedUserIds();
  const speakerId = useSelector(state => selectSpeakerId(state, channelId));
  const liveMemberIds = useSelector(
    state => selectChannelState(state, channelId).liveMemberIds,
    shallowEqual,
  );
  const {data: members} = useListener(getChannelMembers, {
    channelId,
    maxCount: MAX_LISTED_MEMBER_COUNT,
  });

  return useMemo(() => {
    const onlineIds = [...new Set([userId, ...liveMemberIds])];
    if (speakerId && !onlineIds.slice(0, VISIBLE_COUNT).includes(speakerId)) {
      onlineIds.splice(1, 0, speakerId);
    }
    return [...new Set([...onlineIds, ...(members ?? []).map(({id}) => id)])]
      .filter(id => !blockedUserIds.has(id))
      .map(id => ({
        id,
        isOnline: onlineIds.includes(id),
        isSpeaking: id === speakerId,
      }));
  }, [blockedUserIds, liveMemberIds, members, speakerId, userId]);
};
