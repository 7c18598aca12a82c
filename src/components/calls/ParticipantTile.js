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

  const header = (
    <View style={[styles.labels, styles.header]}>
      {source.isConnected === false && (
        <Badge
          text={source.hasConnected ? 'Reconnecting' : 'Connecting'}
          fill="warningContainer"
          color="warning"
        />
      )}
    </View>
  );
  const footer = (
    <View style={[styles.labels, styles.footer]}>
      <Badge
        text={name}
        icon={isMuted ? 'microphone-off' : undefined}
        label={isMuted ? `${name}, muted` : undefined}
        fill="scrim"
        style={styles.name}
      />
    </View>
  );

  return (
    <VideoTile
      userId={userId}
      source={source}
      header={header}
      footer={footer}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  labels: {alignItems: 'flex-start', paddingHorizontal: spacing.sm},
  header: {paddingTop: spacing.sm},
  footer: {paddingBottom: spacing.sm},
  name: {maxWidth: '100%'},
});

export default memo(ParticipantTile);
