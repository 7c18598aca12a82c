import {useUserId} from '../../hooks/auth/useUser';
import {useIsFollowing, useSetFollowing} from '../../hooks/people/usePeople';
import Button from '../common/Button';

const FollowButton = ({userId, style}) => {
  const isFollowing = useIsFollowing(useUserId(), userId);
  const [setFollowing, isPending] = useSetFollowing();

  return (
    <Button
      label={isFollowing ? 'Unfollow' : 'Follow'}
      variant={isFollowing === false ? 'primary' : 'secondary'}
      isCompact
      isDisabled={isFollowing === undefined}
      isLoading={isPending}
      onPress={() => setFollowing({userId, isFollowing: !isFollowing})}
      style={style}
    />
  );
};

export default FollowButton;
