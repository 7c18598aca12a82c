import {CommonActions, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useHostMedia} from '../../hooks/live/useStreamMedia';
import {ROUTES} from '../../navigation/routes';
import DarkTheme from '../calls/DarkTheme';
import StreamBroadcast from './StreamBroadcast';
import StreamPreview from './StreamPreview';

const removeEditorRoute = state => {
  const routes = state.routes.filter(({name}) => name !== ROUTES.STREAM_EDITOR);
  return CommonActions.reset({...state, routes, index: routes.length - 1});
};

/** Keeps the host's camera open from the preview until the end of the stream. */
const HostSession = ({streamId, stream, details, onEnd}) => {
  const navigation = useNavigation();
  const mediaSession = useHostMedia();
  const [hasStarted, setHasStarted] = useState(false);

  const handleStarted = () => {
    setHasStarted(true);
    navigation.dispatch(removeEditorRoute);
  };

  return (
    <DarkTheme>
      {hasStarted && stream?.state === 'live' ? (
        <StreamBroadcast
          stream={stream}
          mediaSession={mediaSession}
          onEnd={onEnd}
        />
      ) : (
        <StreamPreview
          streamId={streamId}
          stream={stream}
          details={details}
          mediaSession={mediaSession}
          onStarted={handleStarted}
        />
      )}
    </DarkTheme>
  );
};

export default HostSession;
