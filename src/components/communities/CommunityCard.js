import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useUserId} from '../../hooks/auth/useUser';
import {
  useCommunity,
  useIsCommunityMember,
} from '../../hooks/communities/useCommunities';
import {ROUTES} from '../../navigation/routes';
import {formatCount} from '../../utils/format';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import LinkCard from '../common/LinkCard';
import Skeleton from '../common/Skeleton';
import CommunityAvatar from './CommunityAvatar';
import JoinCommunityButton from './JoinCommunityButton';

export const COMMUNITY_CARD_HEIGHT = 104;

/** fetchedCommunity, if given, is shown until the listener has a value. */
const CommunityCard = ({communityId, fetchedCommunity}) => {
  const navigation = useNavigation();
  const userId = useUserId();
  const isMember = useIsCommunityMember(communityId);
  const {
    data: community = fetchedCommunity,
    error,
    retry,
  } = useCommunity(communityId);

  if (community === null) {
    return null;
  }
  if (!community) {
    return error ? (
      <Banner
        tone="warning"
        message="This community couldn’t be loaded."
        actionLabel="Try again"
        onAction={retry}
      />
    ) : (
      <Skeleton rowCount={1} cardHeight={COMMUNITY_CARD_HEIGHT} />
    );
  }
  return (
    <LinkCard
      leading={<CommunityAvatar community={community} size={48} />}
      hasChevron={isMember}
      action={
        isMember === false && (
          <JoinCommunityButton community={community} variant="tonal" />
        )
      }
      onPress={() => navigation.navigate(ROUTES.COMMUNITY, {communityId})}>
      <AppText variant="bodyStrong" numberOfLines={2}>
        {community.name}
      </AppText>
      <AppText variant="caption" color="accent">
        {formatCount(community.memberCount, 'member')}
        {community.ownerId === userId && ' · Owner'}
      </AppText>
      {community.description ? (
        <AppText variant="metadata" color="secondaryText" numberOfLines={2}>
          {community.description}
        </AppText>
      ) : null}
    </LinkCard>
  );
};

export default memo(CommunityCard);
