import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useUser} from '../../hooks/auth/useUser';
import {useOperation} from '../../hooks/common/useAction';
import {useIsShortWindow} from '../../hooks/common/useIsShortWindow';
import {useServerTime} from '../../hooks/common/useServerTime';
import {useOpenProfile} from '../../hooks/people/useOpenProfile';
import {ROUTES} from '../../navigation/routes';
import {spacing} from '../../theme/tokens';
import {getScheduleLabel} from '../../utils/streamLabels';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ConfirmDialog from '../common/ConfirmDialog';
import ListItem from '../common/ListItem';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import ScrollContent from '../common/ScrollContent';
import Section from '../common/Section';
import AudienceLabel from './AudienceLabel';
import HostAvatar from './HostAvatar';
import StreamActions from './StreamActions';

/** A stream before it starts. Only the host's screen passes onStart. */
const ScheduledStream = ({stream, onStart}) => {
  const navigation = useNavigation();
  const host = useUser(stream.hostId);
  const openHostProfile = useOpenProfile(stream.hostId);
  const nowMs = useServerTime();
  const isShortWindow = useIsShortWindow();
  const [isConfirming, setIsConfirming] = useState(false);
  const [cancelStream, isCancelling] = useOperation('cancelStream');
  const streamId = stream.id;

  return (
    <Screen
      header={
        <ScreenHeader title="Scheduled">
          <StreamActions stream={stream} />
        </ScreenHeader>
      }
      footer={onStart && <Button label="Preview camera" onPress={onStart} />}>
      <ScrollContent>
        <View style={styles.summary}>
          <HostAvatar stream={stream} size={88} />
          <AppText variant={isShortWindow ? 'heading' : 'title'} isCentered>
            {stream.title}
          </AppText>
          <AppText variant="heading" color="accent" isCentered>
            {getScheduleLabel(stream, nowMs)}
          </AppText>
          <AudienceLabel stream={stream} />
        </View>
        {onStart ? (
          <Section>
            <ListItem
              icon="pencil-outline"
              title="Edit stream"
              hasChevron
              onPress={() =>
                navigation.navigate(ROUTES.STREAM_EDITOR, {streamId})
              }
            />
            <ListItem
              icon="calendar-remove-outline"
              title="Cancel stream"
              isDestructive
              onPress={() => setIsConfirming(true)}
            />
          </Section>
        ) : (
          <Section note="The stream plays here as soon as it starts.">
            <ListItem
              icon="account-outline"
              title={host.displayName}
              titleLineCount={1}
              subtitle={stream.reminder ? 'Followers get a reminder' : 'Host'}
              hasChevron
              onPress={openHostProfile}
            />
          </Section>
        )}
      </ScrollContent>
      <ConfirmDialog
        isVisible={isConfirming}
        title="Cancel this stream?"
        message="It leaves the schedule, and no reminder is sent."
        confirmLabel="Cancel stream"
        cancelLabel="Keep it"
        isPending={isCancelling}
        onConfirm={() => cancelStream({streamId})}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  summary: {alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md},
});

export default ScheduledStream;
