import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {clampValue} from '../../../functions/shared/numbers';
import {useChannelCamera} from '../../hooks/radio/useChannelCamera';
import {spacing} from '../../theme/tokens';
import IconButton from '../common/IconButton';
import TalkButton from './TalkButton';

const MIN_BUTTON_SIZE = 124;
const MAX_BUTTON_SIZE = 244;

/** Gives the talk button the height that the rest of the screen leaves. */
const TalkArea = ({channelId}) => {
  const [height, setHeight] = useState(MIN_BUTTON_SIZE);
  const {isCameraOn, isFrontCamera, flipCamera} = useChannelCamera(channelId);
  return (
    <View
      onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}
      style={styles.area}>
      <View style={styles.button}>
        <TalkButton
          channelId={channelId}
          size={clampValue(height, MIN_BUTTON_SIZE, MAX_BUTTON_SIZE)}
        />
      </View>
      {isCameraOn && (
        <IconButton
          icon="camera-flip-outline"
          label={isFrontCamera ? 'Use back camera' : 'Use front camera'}
          variant={isFrontCamera ? 'secondary' : 'tonal'}
          onPress={flipCamera}
          style={styles.flip}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    minHeight: MIN_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  button: {position: 'absolute'},
  flip: {position: 'absolute', right: spacing.lg, bottom: 0},
});

export default TalkArea;
