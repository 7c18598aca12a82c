import EmptyState from '../../components/common/EmptyState';
import ErrorState from '../../components/common/ErrorState';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import Skeleton from '../../components/common/Skeleton';
import ProfileMenu from '../../components/people/ProfileMenu';
import ProfilePosts from '../../components/people/ProfilePosts';
import {useBlockedUserIds} from '../../hooks/auth/useBlockedUserIds';
import {useUserListener} from '../../hooks/auth/useUser';
import {useOperation} from '../../hooks/common/useAction';

const UserProfileScreen = ({route}) => {
  const {userId} = route.params;
  const {data: user, error, retry} = useUserListener(userId);
  const isBlocked = useBlockedUserIds().has(userId);
  const [unblockUser] = useOperation('unblockUser');

  const renderContent = () => {
    if (user === undefined) {
      return error ? (
        <ErrorState error={error} onRetry={retry} />
      ) : (
        <Skeleton />
      );
    }
    if (user === null || user.isSuspended) {
      return (
        <EmptyState
          icon="account-off-outline"
          message={
            user
              ? 'This account is suspended.'
              : 'This account no longer exists.'
          }
        />
      );
    }
    return isBlocked ? (
      <EmptyState
        icon="account-cancel-outline"
        title={`You blocked ${user.displayName}`}
        message="Unblock them to see their posts and get in touch."
        actionLabel="Unblock"
        onAction={() => unblockUser({userId})}
      />
    ) : (
      <ProfilePosts key={userId} user={user} />
    );
  };

  return (
    <Screen
      header={
        <ScreenHeader title={user ? `@${user.handle}` : 'Profile'}>
          {user && <ProfileMenu user={user} isBlocked={isBlocked} />}
        </ScreenHeader>
      }>
      {renderContent()}
    </Screen>
  );
};

export default UserProfileScreen;
