import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useUser, useUserId} from '../../hooks/auth/useUser';
import {ROUTES} from '../../navigation/routes';
import {spacing} from '../../theme/tokens';
import {formatProProfileSummary} from '../../utils/proProfiles';
import AppText from '../common/AppText';
import Card from '../common/Card';
import UserAvatar from '../common/UserAvatar';
import SkillList from './SkillList';

const ProProfileCard = ({profile, center}) => {
  const navigation = useNavigation();
  const {userId, headline, skills} = profile;
  const currentUserId = useUserId();
  const {displayName} = useUser(userId);

  return (
    <Card
      onPress={() => navigation.navigate(ROUTES.PRO_PROFILE, {userId})}
      style={styles.card}>
      <View style={styles.header}>
        <UserAvatar userId={userId} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {displayName || profile.searchName}
          </AppText>
          <AppText variant="metadata" color="secondaryText">
            {formatProProfileSummary(profile, center, currentUserId)}
          </AppText>
        </View>
      </View>
      <AppText>{headline}</AppText>
      <SkillList skills={skills} maxCount={2} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
});

export default memo(ProProfileCard);
