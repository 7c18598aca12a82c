import {useNavigation} from '@react-navigation/native';
import {useUserId} from '../../hooks/auth/useUser';
import {useShareStream} from '../../hooks/live/useStream';
import {ROUTES} from '../../navigation/routes';
import IconButton from '../common/IconButton';

/** The share and report buttons of a stream's header. */
const StreamActions = ({stream}) => {
  const navigation = useNavigation();
  const shareStream = useShareStream(stream);
  const isHost = stream.hostId === useUserId();
  return (
    <>
      <IconButton
        icon="share-variant-outline"
        label="Share"
        onPress={shareStream}
      />
      {!isHost && (
        <IconButton
          icon="flag-outline"
          label="Report"
          onPress={() =>
            navigation.navigate(ROUTES.REPORT, {
              targetType: 'stream',
              targetId: stream.id,
            })
          }
        />
      )}
    </>
  );
};

export default StreamActions;
