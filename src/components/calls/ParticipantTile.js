import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useUser, useUserId} from '../../hooks/auth/useUser';
import {spacing} from '../../theme/tokens';
import {getFirstName} from '../../utils/names';
import Badge from '../common/Badge';
import VideoTile from './VideoTile';

const ParticipantTile = ({userId, source, ...props}) => {
  const {displayName} = useUser(userId);
  const name = userId === useUserId() ? 'You' : getFirstName(displayName);
  const isMuted = source.isMicrophoneOn === false;
  return (
    <VideoTile userId={userId} source={source} {...props}>
      <View style={styles.labels}>
        {source.isConnected === false && (
          <Badge
            text={source.hasConnected ? 'Reconnecting' : 'Connecting'}
            fill="warningContainer"
            color="warning"
          />
        )}
        <Badge
          text={name}
          icon={isMuted ? 'microphone-off' : undefined}
          label={isMuted ? `${name}, muted` : undefined}
          fill="scrim"
          style={styles.name}
        />
      </View>
    </VideoTile>
  );
};

const styles = StyleSheet.create({
  labels: {
    flex: 1,
    alignItems: 'flex-start',
    padding: spacing.sm,
  },
  name: {maxWidth: '100%', marginTop: 'auto'},
});

export default memo(ParticipantTile);
