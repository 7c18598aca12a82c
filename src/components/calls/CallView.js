import {StyleSheet, View} from 'react-native';
import {useCallParty} from '../../hooks/calls/useCall';
import {MIN_TOUCH_SIZE, spacing} from '../../theme/tokens';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import Screen from '../common/Screen';
import CallControls from './CallControls';
import CallStatus from './CallStatus';
import CallSummary from './CallSummary';
import ParticipantGrid from './ParticipantGrid';

const CallView = ({call, onMinimize}) => {
  const party = useCallParty(call.target);
  const hasGrid =
    call.phase !== 'ended' &&
    (call.hasVideo || (party.isGroup && call.remotes.length > 0));

  const header = (
    <View style={styles.header}>
      {call.phase !== 'ended' && (
        <IconButton icon="chevron-down" label="Minimize" onPress={onMinimize} />
      )}
      {hasGrid && (
        <View style={styles.headerText}>
          <AppText
            role="heading"
            variant="heading"
            isCentered
            numberOfLines={1}>
            {party.title}
          </AppText>
          <CallStatus call={call} variant="label" isCentered />
        </View>
      )}
    </View>
  );

  return (
    <Screen
      header={header}
      footer={<CallControls call={call} />}
      hasOfflineBanner={call.phase !== 'ended'}>
      {hasGrid ? (
        <ParticipantGrid call={call} />
      ) : (
        <CallSummary call={call} party={party} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  headerText: {
    flex: 1,
    marginRight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.xs,
  },
});

export default CallView;
