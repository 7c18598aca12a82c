import {REPORT_REASONS} from '../../../functions/shared/moderation';
import {REASON_LABELS} from '../../utils/moderationLabels';
import AppText from '../common/AppText';
import ListItem from '../common/ListItem';
import RadioListItem from '../common/RadioListItem';

/** Collapses to the chosen reason, which leaves room for the rest of the form. */
const ReportReasonPicker = ({reason, onChange}) =>
  reason ? (
    <ListItem
      title={REASON_LABELS[reason]}
      trailing={
        <AppText variant="label" color="accent">
          Change
        </AppText>
      }
      onPress={() => onChange(null)}
    />
  ) : (
    REPORT_REASONS.map(option => (
      <RadioListItem
        key={option}
        title={REASON_LABELS[option]}
        isSelected={false}
        onPress={() => onChange(option)}
      />
    ))
  );

export default ReportReasonPicker;
