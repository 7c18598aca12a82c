import {Pressable, StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {spacing} from '../../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';

/**
 * A row with a title. trailing is decoration inside the pressable area, and
 * action is a separate control beside it.
 */
const ListItem = ({
  icon,
  leading,
  title,
  titleLineCount,
  subtitle,
  subtitleLineCount,
  trailing,
  action,
  hasChevron = false,
  isDestructive = false,
  onPress,
  ...props
}) => {
  const styles = useThemedStyles(createStyles);
  const content = (
    <>
      {icon && (
        <Icon name={icon} color={isDestructive ? 'dangerText' : 'accent'} />
      )}
      {leading}
      <View style={styles.text}>
        <AppText
          color={isDestructive ? 'dangerText' : 'text'}
          numberOfLines={titleLineCount}
          style={styles.title}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="metadata"
            color="secondaryText"
            numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="secondaryText" />}
    </>
  );

  return (
    <View style={styles.container}>
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          style={({pressed}) => [styles.row, pressed && styles.pressed]}
          {...props}>
          {content}
        </Pressable>
      ) : (
        <View style={styles.row} {...props}>
          {content}
        </View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    container: {flexDirection: 'row', alignItems: 'center'},
    row: {
      flex: 1,
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
    },
    pressed: {backgroundColor: colors.surfaceVariant},
    text: {flex: 1},
    title: {fontSize: 16, fontWeight: '500'},
    action: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingRight: spacing.lg,
    },
  });

export default ListItem;
