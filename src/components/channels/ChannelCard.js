import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import {formatCount} from '../../utils/format';
import AppText from '../common/AppText';
import Card from '../common/Card';
import ChannelTypeBadge from './ChannelTypeBadge';

/** Describes a channel that the user has not joined yet. */
const ChannelCard = ({channel: {name, type, org, memberCount}, children}) => (
  <Card style={styles.card}>
    <View style={styles.header}>
      <ChannelTypeBadge type={type} />
      {memberCount > 0 && (
        <AppText variant="metadata" color="secondaryText">
          {formatCount(memberCount, 'member')}
        </AppText>
      )}
    </View>
    <View>
      <AppText variant="heading">{name}</AppText>
      {org ? (
        <AppText variant="metadata" color="secondaryText">
          {org}
        </AppText>
      ) : null}
    </View>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});

export default ChannelCard;
