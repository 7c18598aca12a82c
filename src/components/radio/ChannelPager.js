import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {MIN_TOUCH_SIZE, radii, spacing} from '../../theme/tokens';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import SpringPressable from '../common/SpringPressable';

const MAX_DOT_COUNT = 7;

/** pager is a result of useChannelPager. */
const ChannelPager = ({
  pager: {channels, index, previous, next, selectChannel},
}) => {
  const styles = useThemedStyles(createStyles);

  const renderLink = (channel, icon, labelPrefix, style) => (
    <SpringPressable
      aria-label={`${labelPrefix} channel, ${channel.name}`}
      onPress={() => selectChannel(channel)}
      style={[styles.link, style]}>
      <Icon name={icon} size={16} color="secondaryText" />
      <AppText
        variant="metadata"
        color="secondaryText"
        numberOfLines={1}
        style={styles.name}>
        {channel.name}
      </AppText>
    </SpringPressable>
  );

  if (channels.length < 2) {
    return <View style={styles.spacer} />;
  }
  return (
    <View style={styles.row}>
      {renderLink(previous, 'chevron-left', 'Previous')}
      {channels.length > MAX_DOT_COUNT ? (
        <AppText variant="caption">{`${index + 1} of ${channels.length}`}</AppText>
      ) : (
        channels.map(({id}, dotIndex) => (
          <View
            key={id}
            style={[styles.dot, dotIndex === index && styles.currentDot]}
          />
        ))
      )}
      {renderLink(next, 'chevron-right', 'Next', styles.nextLink)}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    spacer: {height: spacing.lg},
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: spacing.md,
    },
    link: {
      flex: 1,
      minHeight: MIN_TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
    },
    nextLink: {flexDirection: 'row-reverse'},
    name: {flexShrink: 1},
    dot: {
      width: 7,
      height: 7,
      borderRadius: radii.full,
      borderWidth: 1,
      borderColor: colors.secondaryText,
    },
    currentDot: {backgroundColor: colors.text, borderColor: colors.text},
  });

export default ChannelPager;
