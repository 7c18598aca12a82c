import {StyleSheet} from 'react-native';
import {spacing} from '../../theme/tokens';
import {getErrorMessage} from '../../utils/errorMessages';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Skeleton from '../common/Skeleton';

/** The loading, error or empty state of a thread, sized to fit below its post. */
const CommentsPlaceholder = ({comments: {isLoading, error, retry}}) => {
  if (isLoading) {
    return <Skeleton rowCount={3} />;
  }
  return error ? (
    <Banner
      tone="warning"
      title="Comments didn’t load"
      message={getErrorMessage(error)}
      actionLabel="Try again"
      onAction={retry}
      style={styles.banner}
    />
  ) : (
    <AppText color="secondaryText" isCentered style={styles.message}>
      No comments yet. Be the first.
    </AppText>
  );
};

const styles = StyleSheet.create({
  banner: {marginHorizontal: spacing.lg, marginTop: spacing.xs},
  message: {padding: spacing.lg},
});

export default CommentsPlaceholder;
