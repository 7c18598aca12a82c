import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {MAX_VIEWER_COUNT} from '../../../functions/shared/live';
import {useUser, useUserId} from '../../hooks/auth/useUser';
import {ROUTES} from '../../navigation/routes';
import {spacing} from '../../theme/tokens';
import {formatDistance} from '../../utils/distance';
import {formatStartTime} from '../../utils/streamLabels';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import SpringPressable from '../common/SpringPressable';
import AudienceLabel from './AudienceLabel';
import HostAvatar from './HostAvatar';

const getLiveText = ({viewerIds}, distanceKm) =>
  [
    distanceKm !== null && formatDistance(distanceKm),
    viewerIds.length < MAX_VIEWER_COUNT
      ? `${viewerIds.length} watching`
      : 'Full',
  ]
    .filter(Boolean)
    .join(' · ');

const StreamCard = ({stream, distanceKm, nowMs}) => {
  const navigation = useNavigation();
  const host = useUser(stream.hostId);
  const isHost = stream.hostId === useUserId();
  const isLive = stream.state === 'live';

  return (
    <Card isPadded={false} style={styles.card}>
      <SpringPressable
        onPress={() =>
          navigation.navigate(ROUTES.LIVE_STREAM, {
            streamId: stream.id,
            listedStream: stream,
          })
        }
        style={styles.content}>
        <HostAvatar stream={stream} size={52} />
        <View style={styles.text}>
          <AppText variant="caption" color={isLive ? 'dangerText' : 'accent'}>
            {isLive
              ? getLiveText(stream, distanceKm)
              : formatStartTime(stream.startsAt, nowMs)}
          </AppText>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {stream.title}
          </AppText>
          <AudienceLabel
            stream={stream}
            hostName={isHost ? 'You' : host.displayName}
          />
        </View>
      </SpringPressable>
      {isHost && !isLive && (
        <IconButton
          icon="pencil-outline"
          label={`Edit ${stream.title}`}
          color="accent"
          onPress={() =>
            navigation.navigate(ROUTES.STREAM_EDITOR, {streamId: stream.id})
          }
          style={styles.editButton}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center'},
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: {flex: 1, gap: 2},
  editButton: {marginRight: spacing.xs},
});

export default memo(StreamCard);
