import {StyleSheet} from 'react-native';
import {radii, spacing} from '../../theme/tokens';
import Skeleton from '../common/Skeleton';

const TALK_BUTTON_SIZE = 200;

/** Placeholders for the clips, talk button and controls of ChannelConsole. */
const ConsoleSkeleton = () => (
  <Skeleton
    rowCount={3}
    cardHeight={64}
    cardStyles={[styles.clips, styles.talkButton]}
    style={styles.skeleton}
  />
);

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  clips: {height: '32%'},
  talkButton: {
    width: TALK_BUTTON_SIZE,
    height: TALK_BUTTON_SIZE,
    alignSelf: 'center',
    borderRadius: radii.full,
  },
});

export default ConsoleSkeleton;
