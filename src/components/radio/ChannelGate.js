import {useChannel} from '../../hooks/channels/useChannels';
import ChannelUnavailable from '../channels/ChannelUnavailable';
import ErrorState from '../common/ErrorState';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import Skeleton from '../common/Skeleton';

/** Renders children(channel) for a member, and a screen titled title otherwise. */
const ChannelGate = ({channelId, title, skeleton = <Skeleton />, children}) => {
  const {data: channel, isLoading, error, retry} = useChannel(channelId);
  if (channel) {
    return children(channel);
  }
  return (
    <Screen header={<ScreenHeader title={title} />}>
      {isLoading && skeleton}
      {channel === null && <ChannelUnavailable />}
      {channel === undefined && error && (
        <ErrorState error={error} onRetry={retry} />
      )}
    </Screen>
  );
};

export default ChannelGate;
