import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {MAX_VIEWER_COUNT} from '../../../functions/shared/live';
import {useUser, useUserId} from '../../hooks/auth/useUser';
import {ROUTES} from '../../navigation/routes';
import {spacing} from '../../theme/tokens';
import {formatDistance} from '../../utils/distance';
import {getScheduleLabel} from '../../utils/streamLabels';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import LinkCard from '../common/LinkCard';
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
  const streamId = stream.id;

  const editButton = isHost && !isLive && (
    <IconButton
      icon="pencil-outline"
      label={`Edit ${stream.title}`}
      color="accent"
      onPress={() => navigation.navigate(ROUTES.STREAM_EDITOR, {streamId})}
      style={styles.editButton}
    />
  );

  return (
    <LinkCard
      leading={<HostAvatar stream={stream} size={52} />}
      action={editButton}
      onPress={() =>
        navigation.navigate(ROUTES.LIVE_STREAM, {
          streamId,
          listedStream: stream,
        })
      }>
      <AppText variant="caption" color={isLive ? 'dangerText' : 'accent'}>
        {isLive
          ? getLiveText(stream, distanceKm)
          : getScheduleLabel(stream, nowMs)}
      </AppText>
      <AppText variant="bodyStrong" numberOfLines={2}>
        {stream.title}
      </AppText>
      <AudienceLabel
        stream={stream}
        hostName={isHost ? 'You' : host.displayName}
      />
    </LinkCard>
  );
};

const styles = StyleSheet.create({editButton: {marginHorizontal: -spacing.md}});

export default memo(StreamCard);
