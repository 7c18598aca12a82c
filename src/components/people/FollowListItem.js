import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useUserId} from '../../hooks/auth/useUser';
import {useOpenProfile} from '../../hooks/people/useOpenProfile';
import UserListItem from '../common/UserListItem';
import FollowButton from './FollowButton';
import RemoveUserButton from './RemoveUserButton';

const FollowListItem = ({userId, isRemovable, onRemoved}) => {
  const isCurrentUser = useUserId() === userId;
  const action = isRemovable ? (
    <RemoveUserButton
      operationName="removeFollower"
      input={{userId}}
      message="Your posts leave their feed, and they aren’t notified. To stop them from following you again, block them."
      onRemoved={onRemoved}
    />
  ) : (
    <FollowButton userId={userId} style={styles.button} />
  );

  return (
    <UserListItem
      userId={userId}
      action={isCurrentUser ? null : action}
      onPress={useOpenProfile(userId)}
    />
  );
};

const styles = StyleSheet.create({button: {minWidth: 92}});

export default memo(FollowListItem);
