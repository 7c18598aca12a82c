import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useUser} from '../../hooks/auth/useUser';
import {useConnectivity} from '../../hooks/common/useConnectivity';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {useChannelRadio} from '../../hooks/radio/useChannelRadio';
import {spacing} from '../../theme/tokens';
import {describeChannelTile} from '../../utils/channelTiles';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Card from '../common/Card';
import Icon from '../common/Icon';
import ChannelTypeBadge from './ChannelTypeBadge';

export const TILE_HEIGHT = 144;
const MIN_WIDTH_FOR_INLINE_DETAILS = 168;

const ChannelTile = ({channel, width, onOpen}) => {
  const styles = useThemedStyles(createStyles);
  const radio = useChannelRadio(channel.id);
  const {isOnline} = useConnectivity();
  const speakerName = useUser(radio.speakerId).displayName;
  const {status, detail, headcount, label} = describeChannelTile(channel, {
    ...radio,
    isOnline,
    speakerName,
  });
  const hasInlineDetails = width >= MIN_WIDTH_FOR_INLINE_DETAILS;

  return (
    <Card
      aria-label={label}
      isPadded={false}
      onPress={() => onOpen(channel.id)}
      style={[styles.tile, styles[status.highlight], {width}]}>
      <View style={styles.badges}>
        <ChannelTypeBadge type={channel.type} style={styles.shrinkable} />
        {radio.unreadCount > 0 && (
          <Badge
            icon="play"
            count={radio.unreadCount}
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
      <View style={styles.status}>
        <Icon name={status.icon} size={18} color={status.iconColor} />
        <AppText
          variant="metadata"
          color={status.textColor}
          numberOfLines={2}
          style={styles.shrinkable}>
          {status.text}
        </AppText>
      </View>
    </Card>
  );
};

const createStyles = colors => {
  const highlight = {borderWidth: 2, padding: spacing.md - 1};
  return StyleSheet.create({
    tile: {minHeight: TILE_HEIGHT, gap: spacing.md, padding: spacing.md},
    receiving: {
      ...highlight,
      borderColor: colors.receiving,
      backgroundColor: colors.receivingContainer,
    },
    transmitting: {
      ...highlight,
      borderColor: colors.transmitting,
      backgroundColor: colors.transmittingContainer,
    },
    badges: {flexDirection: 'row', justifyContent: 'space-between', gap: 2},
    unreadBadge: {gap: 0, paddingLeft: spacing.xs},
    body: {flexGrow: 1},
    inlineDetails: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: spacing.xs,
    },
    status: {flexDirection: 'row', alignItems: 'center', gap: 6},
    shrinkable: {flexShrink: 1},
  });
};

export default memo(ChannelTile);
