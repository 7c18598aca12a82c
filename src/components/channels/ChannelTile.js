import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useUser} from '../../hooks/auth/useUser';
import {useConnectivity} from '../../hooks/common/useConnectivity';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {useChannelRadio} from '../../hooks/radio/useChannelRadio';
import {spacing} from '../../theme/tokens';
import {describeChannelTile} from '../../utils/channelTiles';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import ChannelTileSummary from './ChannelTileSummary';

export const TILE_HEIGHT = 144;
const MIN_WIDTH_FOR_INLINE_DETAILS = 168;

const ChannelTile = ({channel, width, onOpen}) => {
  const styles = useThemedStyles(createStyles);
  const radio = useChannelRadio(channel.id);
  const connectivity = useConnectivity();
  const speakerName = useUser(radio.speakerId).displayName;
  const {status, detail, headcount, label} = describeChannelTile(channel, {
    ...radio,
    ...connectivity,
    speakerName,
  });

  return (
    <Card
      aria-label={label}
      isPadded={false}
      onPress={() => onOpen(channel.id)}
      style={[styles.tile, styles[status.highlight], {width}]}>
      <ChannelTileSummary
        channel={channel}
        unreadCount={radio.unreadCount}
        detail={detail}
        headcount={headcount}
        hasInlineDetails={width >= MIN_WIDTH_FOR_INLINE_DETAILS}
      />
      <View style={styles.status}>
        <Icon name={status.icon} size={18} color={status.iconColor} />
        <AppText
          variant="metadata"
          color={status.textColor}
          numberOfLines={2}
          style={styles.statusText}>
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
    status: {flexDirection: 'row', alignItems: 'center', gap: 6},
    statusText: {flexShrink: 1},
  });
};

export default memo(ChannelTile);
