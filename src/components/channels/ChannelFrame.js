import {StyleSheet} from 'react-native';
import {hasRole} from '../../../functions/shared/channels';
import {spacing} from '../../theme/tokens';
import EmptyState from '../common/EmptyState';
import ErrorState from '../common/ErrorState';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import Skeleton from '../common/Skeleton';
import ChannelUnavailable from './ChannelUnavailable';

/**
 * A screen about one channel. source is the result of useChannelWithRole, and
 * renderContent runs only for a user who has minimumRole. cardHeight makes the
 * skeleton show cards.
 */
const ChannelFrame = ({
  source: {channel, role, error, retry},
  title,
  minimumRole = 'member',
  cardHeight,
  headerAction,
  footer,
  renderContent,
}) => {
  const renderBody = () => {
    if (channel === null) {
      return <ChannelUnavailable />;
    }
    if (!channel) {
      return error ? (
        <ErrorState error={error} onRetry={retry} />
      ) : (
        <Skeleton cardHeight={cardHeight} style={cardHeight && styles.cards} />
      );
    }
    return hasRole(role, minimumRole) ? (
      renderContent()
    ) : (
      <EmptyState
        icon="shield-lock-outline"
        message="Only this channel’s admins can see this."
      />
    );
  };

  return (
    <Screen
      header={
        <ScreenHeader title={title} subtitle={channel?.name}>
          {channel && headerAction}
        </ScreenHeader>
      }
      footer={channel && footer}>
      {renderBody()}
    </Screen>
  );
};

const styles = StyleSheet.create({
  cards: {flex: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.sm},
});

export default ChannelFrame;
