import {useState} from 'react';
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
  const [setStreamChat, isSaving] = useOperation('setStreamChat');
  const [isChatRequested, setIsChatRequested] = useState(null);

  const handleChatChange = isChatEnabled => {
    if (!isSaving) {
      setIsChatRequested(isChatEnabled);
      setStreamChat({streamId: stream.id, isChatEnabled});
    }
  };

  return (
    <BottomSheet title="Stream settings" {...props}>
      <SwitchListItem
        icon="message-outline"
        title="Chat"
        value={isSaving ? isChatRequested : stream.isChatEnabled}
        onChange={handleChatChange}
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
