import {useNavigation} from '@react-navigation/native';
import {getStreamLink} from '../../../functions/shared/live';
import {useUserId} from '../../hooks/auth/useUser';
import {useShareLink} from '../../hooks/common/useShareLink';
import {ROUTES} from '../../navigation/routes';
import IconButton from '../common/IconButton';

/** The share and report buttons of a stream's header. */
const StreamActions = ({stream}) => {
  const navigation = useNavigation();
  const shareLink = useShareLink();
  const isHost = stream.hostId === useUserId();
  return (
    <>
      <IconButton
        icon="share-variant-outline"
        label="Share"
        onPress={() => shareLink(stream.title, getStreamLink(stream.id))}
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
