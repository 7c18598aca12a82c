import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import {formatCount} from '../../utils/format';
import AppText from '../common/AppText';
import Card from '../common/Card';
import ChannelTypeBadge from './ChannelTypeBadge';

/** Describes a channel that the user has not joined yet. */
const ChannelCard = ({channel: {name, type, org, memberCount}, children}) => {
  const details = [org, memberCount && formatCount(memberCount, 'member')]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card style={styles.card}>
      <ChannelTypeBadge type={type} style={styles.badge} />
      <View>
        <AppText variant="heading">{name}</AppText>
        {details ? (
          <AppText variant="metadata" color="secondaryText">
            {details}
          </AppText>
        ) : null}
      </View>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  badge: {alignSelf: 'flex-start'},
});

export default ChannelCard;
