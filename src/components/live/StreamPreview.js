import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useUserId} from '../../hooks/auth/useUser';
import {useMediaState} from '../../hooks/calls/useMediaSession';
import {useOperation} from '../../hooks/common/useAction';
import {useIsShortWindow} from '../../hooks/common/useIsShortWindow';
import {usePermission} from '../../hooks/common/usePermission';
import {useCommunity} from '../../hooks/communities/useCommunities';
import {useLocateDevice} from '../../hooks/neighborhood/useCoarseLocation';
import {spacing} from '../../theme/tokens';
import {AUDIENCES} from '../../utils/streamLabels';
import CaptureControls from '../calls/CaptureControls';
import VideoTile from '../calls/VideoTile';
import ActionTile from '../common/ActionTile';
import Badge from '../common/Badge';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';

const LOCATION_ICON = 'map-marker-radius-outline';

/** Shows the camera, and then starts stream or creates one from details. */
const StreamPreview = ({
  streamId,
  stream,
  details,
  mediaSession,
  onStarted,
}) => {
  const userId = useUserId();
  const isShortWindow = useIsShortWindow();
  const capture = useMediaState(mediaSession, 'capture');
  const permissions = {
    camera: usePermission('camera'),
    microphone: usePermission('microphone'),
  };
  const [isResuming] = useState(stream?.state === 'live');
  const [location, setLocation] = useState(stream?.location ?? null);
  const [locateDevice, isLocating] = useLocateDevice({
    onSuccess: coordinates => setLocation(coordinates),
  });
  const [startStream, isStarting] = useOperation('startStream', {
    onSuccess: onStarted,
  });
  usePreventRemove(isStarting, () => {});

  const {title, audience, communityId} = stream ?? details;
  const {data: community} = useCommunity(communityId);
  const permission = Object.keys(permissions).find(
    name => permissions[name].status === 'denied',
  );

  const locationNotice = isShortWindow ? (
    <Badge
      icon={LOCATION_ICON}
      text="Shares your location (±100 m)"
      fill="scrim"
      style={styles.locationBadge}
    />
  ) : (
    <Banner
      icon={LOCATION_ICON}
      message="Your audience gets your location to within about 100 m, and people nearby see your stream first."
    />
  );

  const notices = (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.notices}
      contentContainerStyle={styles.noticesContent}>
      {permission && (
        <Banner
          tone="warning"
          message={`No ${permission} access`}
          actionLabel="Settings"
          onAction={permissions[permission].openSettings}
        />
      )}
      {location && locationNotice}
    </ScrollView>
  );

  const footer = (
    <>
      <CaptureControls mediaSession={mediaSession}>
        <ActionTile
          icon={location ? 'map-marker' : 'map-marker-off-outline'}
          label="Nearby"
          isSelected={location !== null}
          isDisabled={isLocating}
          onPress={() => (location ? setLocation(null) : locateDevice())}
        />
      </CaptureControls>
      <Button
        label={isResuming ? 'Resume stream' : 'Go live'}
        icon="broadcast"
        variant="danger"
        isDisabled={isLocating || !(capture.videoTrack || capture.audioTrack)}
        isLoading={isStarting}
        onPress={() => startStream({streamId, details, location})}
      />
    </>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          subtitle={community?.name ?? AUDIENCES[audience].label}
        />
      }
      footer={footer}>
      <VideoTile
        userId={userId}
        source={capture}
        header={
          <Badge
            text="Only you can see this"
            fill="scrim"
            style={styles.badge}
          />
        }
        footer={notices}
        style={styles.tile}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  tile: {flex: 1, marginHorizontal: spacing.lg},
  notices: {flexGrow: 0},
  noticesContent: {gap: spacing.sm, padding: spacing.sm},
  locationBadge: {alignSelf: 'center'},
  badge: {alignSelf: 'center', marginTop: spacing.sm},
});

export default StreamPreview;
