import {StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';
import {useColors} from '../../hooks/common/useThemedStyles';
import ListItem from './ListItem';

/** The whole row is the switch, which gives it a full-size touch target. */
const SwitchListItem = ({value, onChange, ...props}) => {
  const colors = useColors();
  return (
    <ListItem
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            color={colors.accent}
            thumbColor={value ? colors.accent : colors.secondaryText}
            trackColor={{
              false: colors.controlOutline,
              true: colors.accentTrack,
            }}
            ios_backgroundColor={colors.controlOutline}
          />
        </View>
      }
      {...props}
    />
  );
};

const styles = StyleSheet.create({indicator: {pointerEvents: 'none'}});

export default SwitchListItem;
