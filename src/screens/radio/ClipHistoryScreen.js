import ChannelGate from '../../components/radio/ChannelGate';
import ClipHistory from '../../components/radio/ClipHistory';

const ClipHistoryScreen = ({route}) => (
  <ChannelGate channelId={route.params.channelId} title="Clips">
    {channel => <ClipHistory channel={channel} />}
  </ChannelGate>
);

export default ClipHistoryScreen;
