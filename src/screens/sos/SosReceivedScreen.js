import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import ErrorState from '../../components/common/ErrorState';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScrollContent from '../../components/common/ScrollContent';
import Skeleton from '../../components/common/Skeleton';
import ReceivedSosDetails from '../../components/sos/ReceivedSosDetails';
import ResponseActions from '../../components/sos/ResponseActions';
import {
  useNewerSosEvent,
  useSosAcknowledgement,
  useSosAlarm,
  useSosEvent,
} from '../../hooks/sos/useReceivedSos';
import {ROUTES} from '../../navigation/routes';

/** "Seen" takes a press, because this screen also opens on an unattended phone. */
const SosReceivedScreen = ({navigation, route}) => {
  const {
    data: event,
    isLoading,
    error,
    retry,
  } = useSosEvent(route.params.eventId);
  const {isUnseen, acknowledgeAlert} = useSosAcknowledgement(event);
  const newerEvent = useNewerSosEvent(event);
  const isActive = event?.state === 'active';
  useSosAlarm(isUnseen && isActive);

  useEffect(
    () => navigation.addListener('beforeRemove', acknowledgeAlert),
    [acknowledgeAlert, navigation],
  );

  const renderContent = () => {
    if (event?.startedAt) {
      return (
        <ReceivedSosDetails event={event} isSuperseded={Boolean(newerEvent)} />
      );
    }
    if (isLoading) {
      return (
        <ScrollContent>
          <Skeleton
            rowCount={3}
            cardHeight={76}
            cardStyles={[null, styles.fill]}
            style={styles.fill}
          />
        </ScrollContent>
      );
    }
    return error && error.code !== 'not-allowed' ? (
      <ErrorState error={error} onRetry={retry} />
    ) : (
      <EmptyState
        icon="shield-off-outline"
        message="This alert is no longer shared with you."
        actionLabel="Go back"
        onAction={navigation.goBack}
      />
    );
  };

  const renderFooter = () => {
    if (newerEvent) {
      return (
        <Button
          label="Open the new alert"
          variant="danger"
          onPress={() =>
            navigation.navigate(ROUTES.SOS_RECEIVED, {eventId: newerEvent.id})
          }
        />
      );
    }
    return isActive ? (
      <>
        {isUnseen && (
          <Button
            label="I’ve seen this"
            icon="check-all"
            onPress={acknowledgeAlert}
          />
        )}
        <ResponseActions event={event} onRespond={acknowledgeAlert} />
      </>
    ) : (
      <Button label="Got it" onPress={navigation.goBack} />
    );
  };

  const title = event?.isTest && !newerEvent ? 'Test alert' : 'SOS alert';

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={event && renderFooter()}>
      {renderContent()}
    </Screen>
  );
};

const styles = StyleSheet.create({fill: {flexGrow: 1}});

export default SosReceivedScreen;
