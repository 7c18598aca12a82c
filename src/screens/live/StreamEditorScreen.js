import StreamForm from '../../components/live/StreamForm';
import StreamNotice from '../../components/live/StreamNotice';
import StreamUnavailable from '../../components/live/StreamUnavailable';
import {useStream} from '../../hooks/live/useStream';
import {getErrorMessage} from '../../utils/errorMessages';

/** Creates a stream, or edits the scheduled stream `{streamId}`. */
const StreamEditorScreen = ({route}) => {
  const streamId = route.params?.streamId;
  const listener = useStream(streamId);
  const stream = listener.data;

  if (streamId && !stream) {
    return <StreamUnavailable listener={listener} />;
  }
  if (stream && stream.state !== 'scheduled') {
    return (
      <StreamNotice
        icon="pencil-off-outline"
        message={getErrorMessage({code: 'stream-not-scheduled'})}
      />
    );
  }
  return <StreamForm stream={stream} />;
};

export default StreamEditorScreen;
