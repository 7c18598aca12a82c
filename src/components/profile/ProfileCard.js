import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Card from '../common/Card';
import Icon from '../common/Icon';
import UserAvatar from '../common/UserAvatar';

const ProfileCard = ({user, onEdit}) => (
  <Card aria-label="Edit profile" onPress={onEdit} style={styles.card}>
    <UserAvatar userId={user.id} size={64} />
    <View style={styles.text}>
      <AppText variant="heading" numberOfLines={2}>
        {user.displayName}
      </AppText>
      <AppText variant="metadata" color="secondaryText" numberOfLines={1}>
        @{user.handle}
      </AppText>
      {user.plan === 'plus' && (
        <Badge text="Plus" icon="star-four-points" style={styles.badge} />
      )}
    </View>
    <Icon name="pencil-outline" color="accent" />
  </Card>
);

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
  badge: {alignSelf: 'flex-start', marginTop: spacing.xs},
});

export default ProfileCard;
