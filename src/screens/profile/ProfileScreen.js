import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import ActionTile from '../../components/common/ActionTile';
import ListItem from '../../components/common/ListItem';
import ScrollContent from '../../components/common/ScrollContent';
import Section from '../../components/common/Section';
import NavigationItem from '../../components/profile/NavigationItem';
import ProfileCard from '../../components/profile/ProfileCard';
import SignOutDialog from '../../components/profile/SignOutDialog';
import {useCurrentUser} from '../../hooks/auth/useUser';
import {ROUTES} from '../../navigation/routes';
import {spacing} from '../../theme/tokens';

const ProfileScreen = () => {
  const {navigate} = useNavigation();
  const user = useCurrentUser();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  const openFollowList = kind =>
    navigate(ROUTES.FOLLOW_LIST, {userId: user.id, kind});

  return (
    <ScrollContent>
      <ProfileCard user={user} onEdit={() => navigate(ROUTES.EDIT_PROFILE)} />
      <View style={styles.tiles}>
        <ActionTile
          icon="card-account-details-outline"
          label="My page"
          onPress={() => navigate(ROUTES.USER_PROFILE, {userId: user.id})}
        />
        <ActionTile
          icon="account-multiple-outline"
          label="Followers"
          onPress={() => openFollowList('followers')}
        />
        <ActionTile
          icon="account-heart-outline"
          label="Following"
          onPress={() => openFollowList('following')}
        />
      </View>
      <Section>
        <NavigationItem
          routeName={ROUTES.SOS_SETUP}
          icon="shield-alert-outline"
          title="SOS contacts"
          subtitle="Who is alerted when you need help"
        />
        <NavigationItem
          routeName={ROUTES.PRO_PROFILE_EDITOR}
          icon="briefcase-outline"
          title="My professional profile"
          subtitle="Offer your skills in Connect"
        />
        <NavigationItem
          routeName={ROUTES.PLAN}
          icon="star-four-points-outline"
          title="Plan"
          subtitle={user.plan === 'plus' ? 'Earshot Plus' : 'Free'}
        />
        {user.role === 'moderator' && (
          <NavigationItem
            routeName={ROUTES.MODERATION_QUEUE}
            icon="gavel"
            title="Reports to review"
          />
        )}
      </Section>
      <Section title="Settings">
        <NavigationItem
          routeName={ROUTES.PREFERENCES}
          icon="tune-variant"
          title="Look and controls"
        />
        <NavigationItem
          routeName={ROUTES.NOTIFICATION_SETTINGS}
          icon="bell-outline"
          title="Notifications"
        />
        <NavigationItem
          routeName={ROUTES.PERMISSIONS}
          icon="cellphone-lock"
          title="Permissions"
        />
      </Section>
      <Section title="Privacy and account">
        <NavigationItem
          routeName={ROUTES.RECOVERY_CODE}
          icon="key-outline"
          title="Recovery code"
        />
        <NavigationItem
          routeName={ROUTES.BLOCKED_USERS}
          icon="account-cancel-outline"
          title="Blocked people"
        />
        <NavigationItem
          routeName={ROUTES.ACCOUNT}
          icon="account-cog-outline"
          title="Account"
        />
        <NavigationItem
          routeName={ROUTES.ABOUT}
          icon="information-outline"
          title="About"
        />
      </Section>
      <Section>
        <ListItem
          icon="logout"
          title="Sign out"
          isDestructive
          onPress={() => setIsSignOutVisible(true)}
        />
      </Section>
      <SignOutDialog
        isVisible={isSignOutVisible}
        onCancel={() => setIsSignOutVisible(false)}
      />
    </ScrollContent>
  );
};

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', gap: spacing.md},
});

export default ProfileScreen;
