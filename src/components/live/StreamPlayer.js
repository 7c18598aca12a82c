import {useUser} from '../../hooks/auth/useUser';
import {usePlayback} from '../../hooks/live/useStreamMedia';
import {getErrorMessage} from '../../utils/errorMessages';
import DarkTheme from '../calls/DarkTheme';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import ReceivedVideo from './ReceivedVideo';
import StreamActions from './StreamActions';
import StreamComposer from './StreamComposer';
import StreamNotice from './StreamNotice';

const FINAL_ERROR_CODES = [
  'not-allowed',
  'stream-not-live',
  'stream-viewer-removed',
];

const ERROR_TITLES = {
  'stream-full': 'This stream is full',
  'stream-viewer-removed': 'You can’t watch anymore',
};

const StreamPlayer = ({stream}) => {
  const {displayName} = useUser(stream.hostId);
  const {mediaSession, isInCall, error, retry} = usePlayback(stream);

  if (error) {
    const isFull = error.code === 'stream-full';
    const canRetry = !FINAL_ERROR_CODES.includes(error.code);
    return (
      <StreamNotice
        icon={isFull ? 'account-multiple-outline' : 'broadcast-off'}
        title={ERROR_TITLES[error.code]}
        message={getErrorMessage(error)}
        {...(canRetry && {actionLabel: 'Try again', onAction: retry})}
      />
    );
  }
  return (
    <DarkTheme>
      <Screen
        header={
          <ScreenHeader title={stream.title} subtitle={displayName}>
            <StreamActions stream={stream} />
          </ScreenHeader>
        }
        footer={
          <StreamComposer
            streamId={stream.id}
            isChatEnabled={stream.isChatEnabled}
          />
        }>
        <ReceivedVideo
          stream={stream}
          mediaSession={mediaSession}
          isInCall={isInCall}
        />
      </Screen>
    </DarkTheme>
  );
};

export default StreamPlayer;
