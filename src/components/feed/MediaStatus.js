import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Icon from '../common/Icon';
import Spinner from '../common/Spinner';

/** Shows a failure message on the black of a viewer, or else a spinner. */
const MediaStatus = ({message, onRetry}) => (
  <View style={[StyleSheet.absoluteFill, styles.container]}>
    {message ? (
      <>
        <Icon name="image-off-outline" size={40} color="onFill" />
        <AppText color="onFill" isCentered>
          {message}
        </AppText>
        {onRetry && (
          <Button
            label="Try again"
            isCompact
            onPress={onRetry}
            style={styles.retryButton}
          />
        )}
      </>
    ) : (
      <Spinner color="onFill" size="large" />
    )}
  </View>
);

const styles = StyleSheet.create({
  container: {
    // Keeps the button above the tap areas of a story.
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    pointerEvents: 'box-none',
  },
  retryButton: {paddingHorizontal: spacing.xl},
});

export default MediaStatus;
