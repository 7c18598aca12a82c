import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useIsCommunityMember} from '../../hooks/communities/useCommunities';
import {ROUTES} from '../../navigation/routes';
import {spacing} from '../../theme/tokens';
import {formatCount} from '../../utils/format';
import AppText from '../common/AppText';
import Button from '../common/Button';
import CommunityAvatar from './CommunityAvatar';
import JoinCommunityButton from './JoinCommunityButton';

const CommunitySummary = ({community}) => {
  const {id: communityId, name, description, memberCount} = community;
  const navigation = useNavigation();
  const isMember = useIsCommunityMember(communityId);

  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <CommunityAvatar community={community} size={64} />
        <View style={styles.names}>
          <AppText variant="heading">{name}</AppText>
          <AppText color="secondaryText">
            {formatCount(memberCount, 'member')}
          </AppText>
        </View>
      </View>
      {description ? <AppText>{description}</AppText> : null}
      {isMember === false && <JoinCommunityButton community={community} />}
      {isMember && (
        <View style={styles.row}>
          <Button
            label="New post"
            isCompact
            onPress={() =>
              navigation.navigate(ROUTES.COMPOSE_POST, {
                scope: 'community',
                communityId,
              })
            }
            style={styles.button}
          />
          <Button
            label="Members"
            variant="secondary"
            isCompact
            onPress={() =>
              navigation.navigate(ROUTES.COMMUNITY_MEMBERS, {communityId})
            }
            style={styles.button}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {gap: spacing.md, paddingBottom: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  names: {flex: 1, gap: 2, paddingLeft: spacing.xs},
  button: {flex: 1},
});

export default CommunitySummary;
