import {StyleSheet, View} from 'react-native';
import SpringPressable from '../common/SpringPressable';

// A screen reader cannot hold, so its double tap starts and finishes instead.
const ACCESSIBILITY_ACTIONS = [{name: 'activate'}];

/**
 * The touch handling of a talk button. control is a result of useTalkControl.
 * Holding uses the responder directly, because Pressable would end the press
 * when the finger drifts off the button or a swipe begins.
 */
const TalkPressable = ({control, style, ...props}) => {
  const handleGrant = () => {
    control.startTalking();
    // True stops a native ScrollView from taking the touch on Android.
    return true;
  };

  return control.isHoldMode ? (
    <View
      accessible
      role="button"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={control.handleTap}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderRelease={control.stopTalking}
      onResponderTerminate={control.stopTalking}
      style={[styles.target, style]}
      {...props}
    />
  ) : (
    <SpringPressable
      isDisabled={control.isDisabled}
      onPress={control.handleTap}
      style={style}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  // A touch that began on a child would lose its release when that unmounts.
  target: {pointerEvents: 'box-only', userSelect: 'none'},
});

export default TalkPressable;
