import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import ChannelTypeBadge from './ChannelTypeBadge';

/** The part of a tile that stays the same when its status changes. */
const ChannelTileSummary = ({
  channel,
  unreadCount,
  detail,
  headcount,
  hasInlineDetails,
}) => (
  <>
    <View style={styles.badges}>
      <ChannelTypeBadge type={channel.type} style={styles.typeBadge} />
      {unreadCount > 0 && (
        <Badge
          icon="play"
          count={unreadCount}
          fill="text"
          color="surface"
          style={styles.unreadBadge}
        />
      )}
    </View>
    <View style={styles.body}>
      <AppText variant="heading" numberOfLines={2}>
        {channel.name}
      </AppText>
      <View style={hasInlineDetails && styles.inlineDetails}>
        {detail && (
          <AppText variant="metadata" color="secondaryText" numberOfLines={1}>
            {hasInlineDetails ? `${detail} ·` : detail}
          </AppText>
        )}
        <AppText variant="metadata" color="secondaryText">
          {headcount}
        </AppText>
      </View>
    </View>
  </>
);

const styles = StyleSheet.create({
  badges: {flexDirection: 'row', justifyContent: 'space-between', gap: 2},
  typeBadge: {flexShrink: 1},
  unreadBadge: {gap: 0, paddingLeft: spacing.xs},
  body: {flexGrow: 1},
  inlineDetails: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
  },
});

export default memo(ChannelTileSummary);
