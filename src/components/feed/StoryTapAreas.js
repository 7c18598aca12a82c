import {Pressable, StyleSheet, View} from 'react-native';

const HOLD_DELAY_MS = 300;

/** A tap steps to the previous or next story, and a hold pauses instead. */
const StoryTapAreas = ({onPrevious, onNext, onHoldChange}) => {
  const renderArea = (label, onPress, style) => (
    <Pressable
      role="button"
      aria-label={label}
      delayLongPress={HOLD_DELAY_MS}
      onPress={() => onPress()}
      onLongPress={() => onHoldChange(true)}
      onPressOut={() => onHoldChange(false)}
      style={style}
    />
  );

  return (
    <View style={styles.row}>
      {renderArea('Previous story', onPrevious, styles.previousArea)}
      {renderArea('Next story', onNext, styles.nextArea)}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flex: 1, flexDirection: 'row'},
  previousArea: {flex: 1},
  nextArea: {flex: 2},
});

export default StoryTapAreas;
