import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import CommunityMenu from '../../components/communities/CommunityMenu';
import CommunityPosts from '../../components/communities/CommunityPosts';
import PagePlaceholder from '../../components/people/PagePlaceholder';
import {useOperation} from '../../hooks/common/useAction';
import {useCommunity} from '../../hooks/communities/useCommunities';
import {useIsHidden} from '../../hooks/moderation/useIsHidden';

const CommunityScreen = ({navigation, route}) => {
  const {communityId} = route.params;
  const {data: community, error, retry} = useCommunity(communityId);
  const isHidden = useIsHidden();
  const isReported = isHidden({targetType: 'community', targetId: communityId});
  // The menu unmounts with the document, before the operation has finished.
  const [deleteCommunity, isDeleting] = useOperation('deleteCommunity', {
    onSuccess: () => navigation.goBack(),
  });

  const renderContent = () => {
    if (isReported || community === null) {
      return (
        <EmptyState
          icon={isReported ? 'flag-outline' : 'account-group-outline'}
          message={
            isReported
              ? 'You reported this community, so it’s hidden from you.'
              : 'This community no longer exists.'
          }
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      );
    }
    if (community) {
      return <CommunityPosts key={communityId} community={community} />;
    }
    return <PagePlaceholder error={error} onRetry={retry} />;
  };

  return (
    <Screen
      header={
        <ScreenHeader title="Community">
          {community && !isReported && (
            <CommunityMenu
              community={community}
              isDeleting={isDeleting}
              onDelete={() => deleteCommunity({communityId})}
            />
          )}
        </ScreenHeader>
      }>
      {renderContent()}
    </Screen>
  );
};

export default CommunityScreen;
