import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import ErrorState from '../../components/common/ErrorState';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScrollContent from '../../components/common/ScrollContent';
import Skeleton from '../../components/common/Skeleton';
import ProProfileDetails from '../../components/neighborhood/ProProfileDetails';
import {useBlockedUserIds} from '../../hooks/auth/useBlockedUserIds';
import {useUserId} from '../../hooks/auth/useUser';
import {useProProfile} from '../../hooks/neighborhood/useProProfiles';
import {ROUTES} from '../../navigation/routes';
import {radii, spacing} from '../../theme/tokens';
import {isTransientError} from '../../utils/errors';

const INTRODUCTION_STYLES = [
  {width: 96, height: 96, marginTop: spacing.sm, borderRadius: radii.full},
  {width: '45%', height: 24},
  {width: '70%', height: 16, marginBottom: spacing.xl},
].map(style => ({...style, alignSelf: 'center'}));

const ProProfileScreen = ({navigation, route}) => {
  const {userId} = route.params;
  const isOwnProfile = useUserId() === userId;
  const isBlocked = useBlockedUserIds().has(userId);
  const {data: profile, isLoading, error, retry} = useProProfile(userId);

  const renderContent = () => {
    if (isBlocked) {
      return (
        <EmptyState
          icon="account-cancel-outline"
          message="You blocked this person."
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      );
    }
    if (profile) {
      return <ProProfileDetails profile={profile} />;
    }
    if (isLoading) {
      return (
        <ScrollContent>
          <Skeleton cardHeight={104} cardStyles={INTRODUCTION_STYLES} />
        </ScrollContent>
      );
    }
    return error && isTransientError(error) ? (
      <ErrorState error={error} onRetry={retry} />
    ) : (
      <EmptyState
        icon="briefcase-off-outline"
        message="This profile is no longer listed."
        actionLabel="Go back"
        onAction={navigation.goBack}
      />
    );
  };

  const action = isOwnProfile ? (
    <Button
      label="Edit"
      icon="pencil-outline"
      variant="secondary"
      onPress={() => navigation.navigate(ROUTES.PRO_PROFILE_EDITOR)}
    />
  ) : (
    <Button
      label="Message"
      icon="message-text-outline"
      onPress={() => navigation.navigate(ROUTES.CHAT, {userId})}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader title="Professional">
          <IconButton
            icon="account-circle-outline"
            label="Personal page, report or block"
            onPress={() => navigation.navigate(ROUTES.USER_PROFILE, {userId})}
          />
        </ScreenHeader>
      }
      footer={profile && !isBlocked && action}>
      {renderContent()}
    </Screen>
  );
};

export default ProProfileScreen;
