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
import LinkCard from '../common/LinkCard';
import Skeleton from '../common/Skeleton';
import CommunityAvatar from './CommunityAvatar';
import JoinCommunityButton from './JoinCommunityButton';

export const COMMUNITY_CARD_HEIGHT = 88;

/** fetchedCommunity, if given, is shown until the listener has a value. */
const CommunityCard = ({communityId, fetchedCommunity}) => {
  const navigation = useNavigation();
  const userId = useUserId();
  const isMember = useIsCommunityMember(communityId);
  const {data: community = fetchedCommunity, isLoading} =
    useCommunity(communityId);

  if (!community) {
    return isLoading ? (
      <Skeleton rowCount={1} cardHeight={COMMUNITY_CARD_HEIGHT} />
    ) : null;
  }
  return (
    <LinkCard
      leading={<CommunityAvatar communityId={communityId} size={48} />}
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
