import {useState} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {REMINDER_LEAD_MS} from '../../../functions/shared/live';
import {PLAN_LIMITS} from '../../../functions/shared/plans';
import {HOUR_MS, MINUTE_MS} from '../../../functions/shared/time';
import {useServices} from '../../context/ServicesContext';
import {useCurrentUser} from '../../hooks/auth/useUser';
import {useServerTime} from '../../hooks/common/useServerTime';
import {useToast} from '../../hooks/common/useToast';
import {spacing} from '../../theme/tokens';
import {formatStartTime} from '../../utils/streamLabels';
import Banner from '../common/Banner';
import ListItem from '../common/ListItem';
import Section from '../common/Section';
import SwitchListItem from '../common/SwitchListItem';

const UPGRADE_ERROR = {
  code: 'stream-schedule-needs-plus',
  details: {canUpgrade: true},
};

const getDefaultStartTime = nowMs => Math.round(nowMs / HOUR_MS + 1) * HOUR_MS;

/** isOptional adds the switch between starting now and scheduling. */
const ScheduleField = ({control, isOptional, onErrorLayout}) => {
  const {DateTimePicker} = useServices().views;
  const {showError} = useToast();
  const nowMs = useServerTime();
  const {canScheduleStreams} = PLAN_LIMITS[useCurrentUser().plan];
  const {field: scheduledAt, fieldState} = useController({
    control,
    name: 'scheduledAt',
  });
  const {field: reminder} = useController({control, name: 'reminder'});
  const [isPicking, setIsPicking] = useState(false);

  const handleToggle = isScheduled =>
    isScheduled && !canScheduleStreams
      ? showError(UPGRADE_ERROR)
      : scheduledAt.onChange(isScheduled ? getDefaultStartTime(nowMs) : null);

  const handleConfirm = timeMs => {
    setIsPicking(false);
    scheduledAt.onChange(timeMs);
  };

  return (
    <Section title="When">
      {isOptional && (
        <SwitchListItem
          icon="calendar-clock-outline"
          title="Schedule for later"
          subtitle={!canScheduleStreams && 'Included with Plus'}
          value={scheduledAt.value !== null}
          onChange={handleToggle}
        />
      )}
      {scheduledAt.value !== null && (
        <>
          <ListItem
            icon="clock-outline"
            title="Start time"
            subtitle={formatStartTime(scheduledAt.value, nowMs)}
            hasChevron
            onPress={() => setIsPicking(true)}
          />
          {fieldState.error && (
            <Banner
              tone="error"
              aria-live="polite"
              message={fieldState.error.message}
              onLayout={onErrorLayout}
              style={styles.error}
            />
          )}
          <SwitchListItem
            icon="bell-outline"
            title="Remind followers"
            subtitle={`${REMINDER_LEAD_MS / MINUTE_MS} minutes before the start`}
            value={reminder.value}
            onChange={reminder.onChange}
          />
        </>
      )}
      {isPicking && (
        <DateTimePicker
          valueMs={scheduledAt.value}
          minimumMs={nowMs}
          onConfirm={handleConfirm}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  error: {marginHorizontal: spacing.sm, paddingLeft: spacing.sm},
});

export default ScheduleField;
