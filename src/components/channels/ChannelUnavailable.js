import {useNavigation} from '@react-navigation/native';
import {ROUTES, TABS} from '../../navigation/routes';
import EmptyState from '../common/EmptyState';

const ChannelUnavailable = () => {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="access-point-off"
      title="You’re not in this channel"
      message="It was deleted, or you’re no longer a member."
      actionLabel="Back to channels"
      onAction={() => navigation.popTo(ROUTES.TABS, {screen: TABS.CHANNELS})}
    />
  );
};

export default ChannelUnavailable;
