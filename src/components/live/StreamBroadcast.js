import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useMediaState} from '../../hooks/calls/useMediaSession';
import {useConnectivity} from '../../hooks/common/useConnectivity';
import {useBroadcast} from '../../hooks/live/useStreamMedia';
import CaptureControls from '../calls/CaptureControls';
import ElapsedTime from '../calls/ElapsedTime';
import ActionTile from '../common/ActionTile';
import Button from '../common/Button';
import ConfirmDialog from '../common/ConfirmDialog';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import StreamActions from './StreamActions';
import StreamComposer from './StreamComposer';
import StreamSettingsSheet from './StreamSettingsSheet';
import StreamVideo from './StreamVideo';

const OFFLINE_NOTICE = {
  tone: 'warning',
  icon: 'sync',
  title: 'Reconnecting…',
  message: 'Your stream ends if you stay offline.',
};

const StreamBroadcast = ({stream, mediaSession, onEnd}) => {
  const capture = useMediaState(mediaSession, 'capture');
  const {isOnline} = useConnectivity();
  const [isConfirming, setIsConfirming] = useState(false);
  const [areSettingsVisible, setAreSettingsVisible] = useState(false);
  useBroadcast(stream.id, mediaSession);
  usePreventRemove(true, () => setIsConfirming(true));

  const header = (
    <ScreenHeader
      title={stream.title}
      subtitle={
        <ElapsedTime
          startedAt={stream.startsAt}
          variant="metadata"
          color="secondaryText"
        />
      }>
      <StreamActions stream={stream} />
      <Button
        label="End"
        variant="dangerText"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
    </ScreenHeader>
  );

  const footer = (
    <>
      <StreamComposer
        streamId={stream.id}
        isChatEnabled={stream.isChatEnabled}
      />
      <CaptureControls mediaSession={mediaSession}>
        <ActionTile
          icon="tune-variant"
          label="Settings"
          onPress={() => setAreSettingsVisible(true)}
        />
      </CaptureControls>
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <StreamVideo
        stream={stream}
        source={capture}
        notice={isOnline ? null : OFFLINE_NOTICE}
      />
      <StreamSettingsSheet
        isVisible={areSettingsVisible}
        stream={stream}
        mediaSession={mediaSession}
        onDismiss={() => setAreSettingsVisible(false)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="End your stream?"
        message="It stops for everyone who’s watching."
        confirmLabel="End stream"
        cancelLabel="Keep streaming"
        onConfirm={onEnd}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
};

export default StreamBroadcast;
