import {useUser} from '../../hooks/auth/useUser';
import {getFirstName} from '../../utils/names';
import UserAvatar from '../common/UserAvatar';
import StoryRing from './StoryRing';

const StoryGroupButton = ({group: {id: authorId, isSeen}, isOwn, onPress}) => {
  const {displayName} = useUser(authorId);
  return (
    <StoryRing
      variant={isSeen ? 'seen' : 'unseen'}
      caption={isOwn ? 'You' : getFirstName(displayName)}
      label={`Story by ${displayName}, ${isSeen ? 'seen' : 'new'}`}
      onPress={onPress}>
      <UserAvatar userId={authorId} size={58} />
    </StoryRing>
  );
};

export default StoryGroupButton;
