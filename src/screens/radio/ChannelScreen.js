import ChannelConsole from '../../components/radio/ChannelConsole';
import ChannelGate from '../../components/radio/ChannelGate';
import ConsoleSkeleton from '../../components/radio/ConsoleSkeleton';

const ChannelScreen = ({route}) => (
  <ChannelGate
    channelId={route.params.channelId}
    title="Channel"
    skeleton={<ConsoleSkeleton />}>
    {channel => <ChannelConsole channel={channel} />}
  </ChannelGate>
);

export default ChannelScreen;
