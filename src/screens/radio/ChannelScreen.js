import ChannelConsole from '../../components/radio/ChannelConsole';
import ChannelGate from '../../components/radio/ChannelGate';

const ChannelScreen = ({route}) => (
  <ChannelGate channelId={route.params.channelId} title="Channel">
    {channel => <ChannelConsole channel={channel} />}
  </ChannelGate>
);

export default ChannelScreen;
