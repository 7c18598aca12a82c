import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import {getErrorMessage} from '../../utils/errorMessages';
import Banner from '../common/Banner';
import EmptyState from '../common/EmptyState';
import ErrorState from '../common/ErrorState';
import Footnote from '../common/Footnote';
import Skeleton from '../common/Skeleton';
import Spinner from '../common/Spinner';

const ENCRYPTION_NOTE = 'Messages are end-to-end encrypted';

const BUBBLE_STYLES = [
  {width: '70%'},
  {width: '45%'},
  {width: '60%', alignSelf: 'flex-end'},
  {width: '55%'},
  {width: '40%', alignSelf: 'flex-end'},
];

/** What precedes the oldest loaded message of a useThread result. */
const ThreadStart = ({
  thread: {messages, isLoading, error, retry, hasMore},
}) => {
  const renderContent = () => {
    if (isLoading) {
      return <Skeleton cardHeight={42} cardStyles={BUBBLE_STYLES} />;
    }
    if (error && messages.length === 0) {
      return <ErrorState error={error} onRetry={retry} />;
    }
    if (error) {
      return (
        <Banner
          tone="warning"
          title="Messages didn’t load"
          message={getErrorMessage(error)}
          actionLabel="Try again"
          onAction={retry}
        />
      );
    }
    if (!hasMore && messages.length === 0) {
      return (
        <EmptyState
          icon="message-text-lock-outline"
          title="Say hello"
          message={`${ENCRYPTION_NOTE}.`}
        />
      );
    }
    return hasMore ? (
      <Spinner label="Loading earlier messages" />
    ) : (
      <Footnote icon="lock">{ENCRYPTION_NOTE}</Footnote>
    );
  };
  return <View style={styles.container}>{renderContent()}</View>;
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
});

export default ThreadStart;
