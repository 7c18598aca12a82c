import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useUserId} from '../../hooks/auth/useUser';
import {
  useCommunity,
  useIsCommunityMember,
} from '../../hooks/communities/useCommunities';
import {ROUTES} from '../../navigation/routes';
import {spacing} from '../../theme/tokens';
import {formatCount} from '../../utils/format';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Skeleton from '../common/Skeleton';
import SpringPressable from '../common/SpringPressable';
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
    <Card isPadded={false} style={styles.card}>
      <SpringPressable
        onPress={() => navigation.navigate(ROUTES.COMMUNITY, {communityId})}
        style={styles.link}>
        <CommunityAvatar communityId={communityId} size={48} />
        <View style={styles.text}>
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
        </View>
        {isMember && <Icon name="chevron-right" color="secondaryText" />}
      </SpringPressable>
      {isMember === false && (
        <JoinCommunityButton
          community={community}
          variant="tonal"
          style={styles.button}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center'},
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: {flex: 1, gap: 2},
  button: {marginRight: spacing.md},
});

export default memo(CommunityCard);
