import {StyleSheet} from 'react-native';
import {radii, spacing} from '../../theme/tokens';
import ErrorState from '../common/ErrorState';
import Skeleton from '../common/Skeleton';
import StreamNotice from './StreamNotice';

/** Explains why listener, a result of useStream, has no stream to show. */
const StreamUnavailable = ({listener: {isLoading, error, retry}}) => {
  if (error?.code === 'not-allowed') {
    return (
      <StreamNotice
        icon="lock-outline"
        title="You can’t watch this stream"
        message="It’s only for the audience that the host chose."
      />
    );
  }
  if (isLoading || error) {
    return (
      <StreamNotice>
        {error ? (
          <ErrorState error={error} onRetry={retry} />
        ) : (
          <Skeleton
            rowCount={2}
            cardHeight={50}
            cardStyles={[styles.video, styles.composer]}
            style={styles.skeleton}
          />
        )}
      </StreamNotice>
    );
  }
  return (
    <StreamNotice
      icon="broadcast-off"
      message="This stream is no longer available."
    />
  );
};

const styles = StyleSheet.create({
  skeleton: {flex: 1, marginHorizontal: spacing.lg, marginBottom: spacing.md},
  video: {flexGrow: 1},
  composer: {borderRadius: radii.full},
});

export default StreamUnavailable;
