import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import ErrorState from '../common/ErrorState';
import Skeleton from '../common/Skeleton';

/** The loading or error state of a page that has a summary above its posts. */
const PagePlaceholder = ({error, onRetry}) =>
  error ? (
    <ErrorState error={error} onRetry={onRetry} />
  ) : (
    <>
      <Skeleton rowCount={1} avatarSize={64} />
      <View aria-hidden style={styles.cards}>
        <Skeleton rowCount={1} cardHeight={48} />
        <Skeleton rowCount={1} cardHeight={280} />
      </View>
    </>
  );

const styles = StyleSheet.create({
  cards: {gap: spacing.lg, padding: spacing.lg},
});

export default PagePlaceholder;
