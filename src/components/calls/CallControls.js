import {StyleSheet, View} from 'react-native';
import {useCallActions} from '../../hooks/calls/useCall';
import {usePermission} from '../../hooks/common/usePermission';
import {spacing} from '../../theme/tokens';
import ActionTile from '../common/ActionTile';
import IconButton from '../common/IconButton';
import CallButton from './CallButton';
import CaptureControls from './CaptureControls';

const CallControls = ({call}) => {
  const actions = useCallActions();
  const microphone = usePermission('microphone');
  const kindIcon = call.kind === 'video' ? 'video' : 'phone';

  if (call.phase === 'incoming') {
    return (
      <View style={styles.buttons}>
        <CallButton
          icon="phone-hangup"
          label="Decline"
          variant="danger"
          onPress={actions.stopCall}
        />
        {call.kind === 'video' && (
          <CallButton
            icon="video-off-outline"
            label="No camera"
            variant="secondary"
            onPress={() => actions.answerCall('audio')}
          />
        )}
        <CallButton
          icon={kindIcon}
          label="Answer"
          variant="success"
          onPress={() => actions.answerCall(call.kind)}
        />
      </View>
    );
  }

  if (call.phase === 'ended') {
    return (
      <View style={styles.buttons}>
        <CallButton
          icon="close"
          label="Close"
          variant="secondary"
          onPress={actions.dismissEndedCall}
        />
        {microphone.status === 'denied' ? (
          <CallButton
            icon="cog"
            label="Settings"
            variant="primary"
            onPress={microphone.openSettings}
          />
        ) : (
          <CallButton
            icon={kindIcon}
            label="Call again"
            variant="success"
            onPress={() => actions.startCall(call.target)}
          />
        )}
      </View>
    );
  }

  return (
    <>
      <CaptureControls mediaSession={call.mediaSession}>
        <ActionTile
          icon={call.isSpeakerOn ? 'volume-high' : 'volume-medium'}
          label="Speaker"
          isSelected={call.isSpeakerOn}
          onPress={() => actions.setSpeaker(!call.isSpeakerOn)}
        />
      </CaptureControls>
      <IconButton
        icon="phone-hangup"
        label="Hang up"
        variant="danger"
        size={64}
        onPress={actions.stopCall}
        style={styles.hangUpButton}
      />
    </>
  );
};

const styles = StyleSheet.create({
  // The padding keeps a double tap on the middle button from reaching Hang up.
  buttons: {flexDirection: 'row', paddingBottom: spacing.xl + spacing.lg},
  hangUpButton: {alignSelf: 'center'},
});

export default CallControls;
