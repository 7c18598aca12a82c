import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {useRadioControls} from '../../hooks/radio/useRadioControls';
import {MIN_TOUCH_SIZE, radii, spacing} from '../../theme/tokens';
import Icon from '../common/Icon';
import SpringPressable from '../common/SpringPressable';
import StatusPill from './StatusPill';

/** The connection status and the radio's power switch. */
const ChannelsHeaderActions = () => {
  const styles = useThemedStyles(createStyles);
  const {isRadioOn, setRadioOn} = useRadioControls();
  return (
    <>
      <StatusPill isRadioOn={isRadioOn} />
      <SpringPressable
        role="switch"
        aria-label="Radio"
        aria-checked={isRadioOn}
        onPress={() => setRadioOn(!isRadioOn)}
        style={styles.control}>
        <View style={[styles.track, isRadioOn && styles.activeTrack]}>
          <View style={styles.thumb}>
            <Icon
              name="power"
              size={18}
              color={isRadioOn ? 'success' : 'privateBadge'}
            />
          </View>
        </View>
      </SpringPressable>
    </>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    control: {
      height: MIN_TOUCH_SIZE,
      justifyContent: 'center',
      paddingLeft: spacing.sm,
      paddingRight: spacing.md,
    },
    track: {
      width: 48,
      padding: 2,
      borderRadius: radii.full,
      backgroundColor: colors.privateBadge,
    },
    activeTrack: {alignItems: 'flex-end', backgroundColor: colors.success},
    thumb: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      backgroundColor: colors.onFill,
    },
  });

export default ChannelsHeaderActions;
