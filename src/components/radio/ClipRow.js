import {memo} from 'react';
import {useUser, useUserId} from '../../hooks/auth/useUser';
import {useClipPlayback} from '../../hooks/radio/useClips';
import {formatRelativeTime} from '../../utils/format';
import {getFirstName} from '../../utils/names';
import ClipRowLayout from './ClipRowLayout';

const ClipRow = ({clip, nowMs}) => {
  const {isPlaying, isUnread, progress, togglePlayback} = useClipPlayback(clip);
  const {displayName} = useUser(clip.speakerId);
  const name =
    useUserId() === clip.speakerId ? 'You' : getFirstName(displayName);
  const time = formatRelativeTime(clip.startedAt, nowMs);
  const noun = isUnread ? 'new clip' : 'clip';
  return (
    <ClipRowLayout
      aria-label={`${isPlaying ? 'Stop' : 'Play'} ${noun}, ${name}, ${time}`}
      icon={isPlaying ? 'stop' : 'play'}
      variant={isUnread || isPlaying ? 'primary' : 'secondary'}
      title={name}
      subtitle={time}
      isEmphasized={isUnread}
      clip={clip}
      progress={progress}
      onPress={togglePlayback}
    />
  );
};

export default memo(ClipRow);
