import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, spacing} from '../../theme/tokens';
import AppText from './AppText';
import FieldFrame from './FieldFrame';
import Icon from './Icon';

/** A field whose onPress opens a picker. It shows valueText or placeholder. */
const SelectField = ({
  label,
  valueText,
  detailText,
  placeholder,
  onPress,
  ...props
}) => {
  const text = valueText ?? placeholder;
  return (
    <FieldFrame
      label={label}
      buttonProps={{
        'aria-label': `${label}: ${text}`,
        pressedScale: 1,
        onPress,
      }}
      {...props}>
      <View style={styles.value}>
        <AppText
          color={valueText ? 'text' : 'secondaryText'}
          style={styles.text}>
          {text}
        </AppText>
      </View>
      {detailText && <AppText color="secondaryText">{detailText}</AppText>}
      <Icon name="chevron-down" color="secondaryText" />
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  value: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  text: {fontSize: 16},
});

export default SelectField;
