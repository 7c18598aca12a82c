import {format} from 'date-fns/format';
import {StyleSheet} from 'react-native';
import {embedName} from '../../../functions/shared/bidi';
import {getEventPosition} from '../../../functions/shared/sos';
import {useUser} from '../../hooks/auth/useUser';
import {spacing} from '../../theme/tokens';
import ScrollContent from '../common/ScrollContent';
import SenderLocationCard from './SenderLocationCard';
import SenderSummary from './SenderSummary';
import SosHero from './SosHero';

const ReceivedSosDetails = ({event, isSuperseded}) => {
  const name = embedName(useUser(event.ownerId).displayName || 'Your contact');
  const time = format(event.startedAt, "p 'on' MMM d");

  const renderContent = () => {
    if (isSuperseded) {
      return (
        <SosHero
          color="danger"
          label="SOS"
          title="A newer SOS is active"
          message={`${name} needs help now. Their new alert replaces the one sent at ${time}.`}
        />
      );
    }
    if (event.isTest) {
      return (
        <SosHero
          color="primary"
          label="TEST"
          title="This is only a test"
          message={`There is no emergency. ${name} tested their SOS alerts at ${time}.`}
        />
      );
    }
    return event.state === 'active' ? (
      <>
        <SenderSummary event={event} name={name} />
        <SenderLocationCard position={getEventPosition(event)} />
      </>
    ) : (
      <SosHero
        color="success"
        icon="shield-check"
        title="This SOS has ended"
        message={`It was sent at ${time}, and ${name} has ended it. Its location is no longer shared.`}
      />
    );
  };

  return (
    <ScrollContent contentContainerStyle={styles.content}>
      {renderContent()}
    </ScrollContent>
  );
};

const styles = StyleSheet.create({
  content: {gap: spacing.md, paddingBottom: 0},
});

export default ReceivedSosDetails;
