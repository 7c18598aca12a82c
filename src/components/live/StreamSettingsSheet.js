import {useMediaState} from '../../hooks/calls/useMediaSession';
import {useOperation} from '../../hooks/common/useAction';
import BottomSheet from '../common/BottomSheet';
import RadioListItem from '../common/RadioListItem';
import SwitchListItem from '../common/SwitchListItem';

const OPTIONS_BY_QUALITY = {
  high: {
    icon: 'signal-cellular-3',
    title: 'Best quality',
    subtitle: 'Adjusts as more people watch',
  },
  standard: {
    icon: 'signal-cellular-2',
    title: 'Standard quality',
    subtitle: 'Easier on the battery',
  },
  low: {
    icon: 'signal-cellular-1',
    title: 'Data saver',
    subtitle: 'For a weak connection',
  },
};

const StreamSettingsSheet = ({stream, mediaSession, ...props}) => {
  const quality = useMediaState(mediaSession, 'quality');
  const [setStreamChat] = useOperation('setStreamChat');
  return (
    <BottomSheet title="Stream settings" {...props}>
      <SwitchListItem
        icon="message-outline"
        title="Chat"
        value={stream.isChatEnabled}
        onChange={isChatEnabled =>
          setStreamChat({streamId: stream.id, isChatEnabled})
        }
      />
      {Object.entries(OPTIONS_BY_QUALITY).map(([value, option]) => (
        <RadioListItem
          key={value}
          {...option}
          isSelected={value === quality}
          onPress={() => mediaSession.setQuality(value)}
        />
      ))}
    </BottomSheet>
  );
};

export default StreamSettingsSheet;
