import {StyleSheet} from 'react-native';
import {useUser} from '../../hooks/auth/useUser';
import {useScaledWindow} from '../../hooks/common/useScaledWindow';
import {spacing} from '../../theme/tokens';
import {getFirstName} from '../../utils/names';
import ChatAvatar from '../chats/ChatAvatar';
import AppText from '../common/AppText';
import Footnote from '../common/Footnote';
import ScrollContent from '../common/ScrollContent';
import CallStatus from './CallStatus';
import PulsingRings from './PulsingRings';

const MIN_REGULAR_HEIGHT = 760;

const getRingColor = ({phase, status}) => {
  if (phase === 'ended') {
    return 'outline';
  }
  return ['incoming', 'active'].includes(status) ? 'receiving' : 'primary';
};

/** The avatar, name and status of a call without video. */
const CallSummary = ({call, party}) => {
  const caller = useUser(call.callerId);
  const isCompact = useScaledWindow().height < MIN_REGULAR_HEIGHT;
  const avatarSize = isCompact ? 88 : 132;

  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <PulsingRings
        isPulsing={['incoming', 'dialing', 'ringing'].includes(call.status)}
        size={avatarSize * 2}
        coreSize={avatarSize + spacing.sm}
        ringCount={3}
        color={getRingColor(call)}>
        <ChatAvatar chat={party.chat} size={avatarSize} />
      </PulsingRings>
      <AppText
        role="heading"
        variant={isCompact ? 'heading' : 'title'}
        isCentered
        numberOfLines={isCompact ? 2 : 3}
        style={styles.title}>
        {party.title}
      </AppText>
      <CallStatus call={call} variant="bodyStrong" isCentered />
      {party.isGroup && call.status === 'incoming' && (
        <Footnote>From {caller.displayName}</Footnote>
      )}
      {call.remotes[0]?.isMicrophoneOn === false && (
        <Footnote icon="microphone-off">
          {getFirstName(party.title)} is muted
        </Footnote>
      )}
    </ScrollContent>
  );
};

const styles = StyleSheet.create({
  content: {alignItems: 'center', justifyContent: 'center', gap: spacing.sm},
  title: {marginTop: spacing.sm, paddingHorizontal: spacing.md},
});

export default CallSummary;
