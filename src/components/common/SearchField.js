import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {radii, spacing} from '../../theme/tokens';
import AppTextInput from './AppTextInput';
import Icon from './Icon';
import IconButton from './IconButton';

const SearchField = ({label, value, onChangeText, style, ...props}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.frame, !value && styles.emptyFrame, style]}>
      <Icon name="magnify" color="secondaryText" />
      <AppTextInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...props}
      />
      {value ? (
        <IconButton
          icon="close"
          label="Clear search"
          color="secondaryText"
          onPress={() => onChangeText('')}
        />
      ) : null}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingLeft: spacing.lg,
      borderRadius: radii.full,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    emptyFrame: {paddingRight: spacing.lg},
  });

export default SearchField;
