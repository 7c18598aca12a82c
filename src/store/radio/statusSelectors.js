import {selectChannel} from '../channels/channelEndpoints';
import {selectIsConnected} from '../common/shellSlice';
import {selectBlockedUserIds} from '../moderation/blockSelectors';
import {selectActivity} from './activitySlice';
import {selectUnreadClips} from './clipSelectors';
import {
  selectChannelState,
  selectIsMuted,
  selectSpeech,
  selectTalkState,
} from './radioSelectors';

/** Returns the primitive values from which `utils/radioStatus` writes its texts. */
export const selectStatusFacts = (state, channelId) => {
  const speech = selectSpeech(state, channelId);
  const isElsewhere = speech !== null && speech.channelId !== channelId;
  const isBlocked = selectBlockedUserIds(state).has(speech?.speakerId);
  return {
    talkState: selectTalkState(state, channelId),
    isConnected: selectIsConnected(state),
    delivery: speech?.delivery,
    speakerId: isBlocked ? undefined : speech?.speakerId,
    otherChannelName: isElsewhere
      ? selectChannel(state, speech.channelId)?.name
      : undefined,
    isMuted: selectIsMuted(state, channelId),
    onlineCount: selectChannelState(state, channelId).onlineCount,
    linkCount: selectActivity(state).linkCountsByChannelId[channelId] ?? 0,
    unreadCount: selectUnreadClips(state, channelId).length,
  };
};
