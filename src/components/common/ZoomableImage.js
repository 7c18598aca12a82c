import {useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {applyZoom, INITIAL_ZOOM} from '../../utils/zoom';

const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

const createZoomController = onSwipe => {
  const offset = new Animated.ValueXY();
  const scale = new Animated.Value(1);
  let frame = {width: 0, height: 0};
  let zoom = INITIAL_ZOOM;
  let hasZoomedDuringPan = false;

  const updateZoom = change => {
    zoom = applyZoom(zoom, frame, change);
    hasZoomedDuringPan ||= zoom.scale > 1;
    offset.setValue(zoom);
    scale.setValue(zoom.scale);
  };

  const handleDoubleTap = ({x, y}) =>
    updateZoom({
      scaleChange: zoom.scale > 1 ? 0 : DOUBLE_TAP_SCALE,
      focalX: x,
      focalY: y,
    });

  const handlePanEnd = ({translationX}) => {
    if (!hasZoomedDuringPan && Math.abs(translationX) > MIN_SWIPE_DISTANCE) {
      onSwipe?.(-Math.sign(translationX));
    }
  };

  const handlePanBegin = () => {
    hasZoomedDuringPan = zoom.scale > 1;
  };

  return {
    transform: [...offset.getTranslateTransform(), {scale}],
    gesture: Gesture.Simultaneous(
      Gesture.Pinch().runOnJS(true).onChange(updateZoom),
      Gesture.Pan()
        .runOnJS(true)
        .averageTouches(true)
        .onBegin(handlePanBegin)
        .onChange(updateZoom)
        .onEnd(handlePanEnd),
      Gesture.Tap()
        .runOnJS(true)
        .numberOfTaps(2)
        .maxDistance(24)
        .onStart(handleDoubleTap),
    ),
    handleLayout: ({nativeEvent}) => {
      frame = nativeEvent.layout;
    },
  };
};

/**
 * An image that fills its parent, and zooms with a pinch or a double tap. A swipe
 * without zoom calls the onSwipe of the first render with 1 (next) or -1.
 */
const ZoomableImage = ({uri, label, onLoad, onError, onSwipe}) => {
  const [{transform, gesture, handleLayout}] = useState(() =>
    createZoomController(onSwipe),
  );
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={handleLayout} style={styles.frame}>
        <Animated.Image
          accessible
          aria-label={label}
          source={{uri}}
          resizeMode="contain"
          onLoad={onLoad}
          onError={onError}
          style={[styles.image, {transform}]}
        />
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
  image: {flex: 1},
});

export default ZoomableImage;
