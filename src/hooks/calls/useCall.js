import {useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectCallRoute} from '../../store/calls/callAudio';
import {
  endedCallDismissed,
  selectCallSession,
  selectOngoingSession,
  speakerChanged,
} from '../../store/calls/callSlice';
import {
  answerCall,
  getCallMedia,
  startCall,
  stopCall,
} from '../../store/calls/callThunks';
import {getCallStatus} from '../../utils/callStatus';
import {useUserId} from '../auth/useUser';
import {useChat, useChatProfile} from '../chats/useChat';
import {useConnectivity} from '../common/useConnectivity';
import {useMediaState} from './useMediaSession';

export const useIsInCall = () =>
  useSelector(state => selectOngoingSession(state) !== null);

/** Returns what the screens show of the current call, or null without one. */
export const useCall = () => {
  const dispatch = useDispatch();
  const userId = useUserId();
  const {isOnline} = useConnectivity();
  const session = useSelector(selectCallSession);
  const isSpeakerOn = useSelector(selectCallRoute) === 'speaker';
  const mediaSession = dispatch(getCallMedia());
  const capture = useMediaState(mediaSession, 'capture');
  const remotesByUserId = useMediaState(mediaSession, 'remotesByUserId');
  if (!session) {
    return null;
  }
  const {call, ...fields} = session;
  const remotes = Object.values(remotesByUserId);
  return {
    ...fields,
    kind: session.target.kind,
    status: getCallStatus(session, {userId, remotes, isOnline}),
    expectsVideo: call?.kind === 'video',
    callerId: call?.callerId,
    answeredAt: call?.answeredAt,
    isSpeakerOn,
    mediaSession,
    capture,
    remotes,
  };
};

/** Returns `{chat, title, isGroup}`, also before a direct chat exists. */
export const useCallParty = ({chatId, userId}) => {
  const chat = useChat(chatId).data ?? {kind: 'direct', memberIds: [userId]};
  const {title} = useChatProfile(chat);
  return {chat, title, isGroup: chat.kind === 'group'};
};

export const useCallActions = () => {
  const dispatch = useDispatch();
  return useMemo(
    () => ({
      startCall: target => dispatch(startCall(target)),
      answerCall: kind => dispatch(answerCall(kind)),
      stopCall: () => dispatch(stopCall()),
      dismissEndedCall: () => dispatch(endedCallDismissed()),
      setSpeaker: isSpeakerOn => dispatch(speakerChanged(isSpeakerOn)),
    }),
    [dispatch],
  );
};
