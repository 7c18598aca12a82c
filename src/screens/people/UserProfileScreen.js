import {StyleSheet} from 'react-native';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import UnblockButton from '../../components/moderation/UnblockButton';
import PagePlaceholder from '../../components/people/PagePlaceholder';
import ProfileMenu from '../../components/people/ProfileMenu';
import ProfilePosts from '../../components/people/ProfilePosts';
import {useBlockedUserIds} from '../../hooks/auth/useBlockedUserIds';
import {useUserListener} from '../../hooks/auth/useUser';
import {spacing} from '../../theme/tokens';

const UserProfileScreen = ({navigation, route}) => {
  const {userId} = route.params;
  const {data: user, error, retry} = useUserListener(userId);
  const isBlocked = useBlockedUserIds().has(userId);

  const renderContent = () => {
    if (user === undefined) {
      return <PagePlaceholder error={error} onRetry={retry} />;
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
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      );
    }
    return isBlocked ? (
      <EmptyState
        icon="account-cancel-outline"
        title={`You blocked ${user.displayName}`}
        message="Unblock them to see their posts and get in touch.">
        <UnblockButton
          userId={userId}
          variant="primary"
          style={styles.button}
        />
      </EmptyState>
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

const styles = StyleSheet.create({
  button: {marginTop: spacing.sm, paddingHorizontal: spacing.xl},
});

export default UserProfileScreen;
