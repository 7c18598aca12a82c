import {useNavigation} from '@react-navigation/native';
import {
  useChannelInvitations,
  useSentJoinRequests,
} from '../../hooks/channels/useChannelAccess';
import {ROUTES} from '../../navigation/routes';
import Banner from '../common/Banner';

const describeChannels = items =>
  items.length === 1
    ? `“${items[0].channel.name}”`
    : `${items.length} channels`;

const InvitationsBanner = ({style}) => {
  const navigation = useNavigation();
  const {data: invitations = []} = useChannelInvitations();
  const {data: requests = []} = useSentJoinRequests();
  const isInvited = invitations.length > 0;

  return isInvited || requests.length > 0 ? (
    <Banner
      icon={isInvited ? 'email-outline' : 'clock-outline'}
      message={
        isInvited
          ? `You’re invited to ${describeChannels(invitations)}.`
          : `You asked to join ${describeChannels(requests)}.`
      }
      actionLabel="View"
      onAction={() => navigation.navigate(ROUTES.CHANNEL_INVITATIONS)}
      style={style}
    />
  ) : null;
};

export default InvitationsBanner;
