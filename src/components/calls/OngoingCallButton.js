import {useNavigation} from '@react-navigation/native';
import {useCallback, useSyncExternalStore} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useCall} from '../../hooks/calls/useCall';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {ROUTES} from '../../navigation/routes';
import {MIN_TOUCH_SIZE, radii, spacing} from '../../theme/tokens';
import Icon from '../common/Icon';
import SpringPressable from '../common/SpringPressable';
import CallStatus from './CallStatus';

// Clears a screen's header and a tab's segments.
const TOP_OFFSET = 112;

/** Floats over every other screen during a call, and returns to it. */
const OngoingCallButton = () => {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const {top} = useSafeAreaInsets();
  const call = useCall();
  const routeName = useSyncExternalStore(
    useCallback(
      onChange => navigation.addListener('state', onChange),
      [navigation],
    ),
    () => (navigation.isReady() ? navigation.getCurrentRoute()?.name : null),
  );

  if (!call || call.phase === 'ended' || routeName === ROUTES.CALL) {
    return null;
  }
  return (
    <SpringPressable
      aria-label="Return to call"
      onPress={() => navigation.navigate(ROUTES.CALL)}
      style={[styles.button, {top: top + TOP_OFFSET}]}>
      <Icon
        name={call.hasVideo ? 'video' : 'phone-in-talk'}
        size={20}
        color="onFill"
      />
      <CallStatus call={call} variant="label" color="onFill" />
    </SpringPressable>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    button: {
      position: 'absolute',
      right: 0,
      minHeight: MIN_TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      borderTopLeftRadius: radii.sheet,
      borderBottomLeftRadius: radii.sheet,
      backgroundColor: colors.success,
      boxShadow: `0 4px 12px ${colors.shadow}`,
    },
  });

export default OngoingCallButton;
