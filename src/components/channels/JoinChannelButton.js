import {useNavigation} from '@react-navigation/native';
import {useChannel} from '../../hooks/channels/useChannels';
import {useMembershipOperation} from '../../hooks/channels/useMembershipOperation';
import {useToast} from '../../hooks/common/useToast';
import {ROUTES} from '../../navigation/routes';
import Button from '../common/Button';

/** Joins channel with code, asks to join it, or opens it for a member. */
const JoinChannelButton = ({channel, code}) => {
  const navigation = useNavigation();
  const {showToast} = useToast();
  const isMember = Boolean(useChannel(channel.id).data);

  const openChannel = () =>
    navigation.replace(ROUTES.CHANNEL, {channelId: channel.id});

  const handleRequested = () => {
    showToast({
      message: 'Request sent. An admin will let you in.',
      tone: 'success',
    });
    navigation.goBack();
  };

  const [joinChannel, isJoining] = useMembershipOperation('joinChannel', {
    onSuccess: ({status}) =>
      status === 'requested' ? handleRequested() : openChannel(),
  });

  return isMember && !isJoining ? (
    <Button label="Open channel" onPress={openChannel} />
  ) : (
    <Button
      label={channel.type === 'workplace' ? 'Ask to join' : 'Join channel'}
      isLoading={isJoining}
      onPress={() => joinChannel({code})}
    />
  );
};

export default JoinChannelButton;
