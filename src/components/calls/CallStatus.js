import {getCallStatusLabel} from '../../utils/callStatus';
import AppText from '../common/AppText';
import ElapsedTime from './ElapsedTime';

const COLORS_BY_STATUS = {
  incoming: 'receiving',
  active: 'receiving',
  reconnecting: 'warning',
  failed: 'dangerText',
};

const CallStatus = ({
  call,
  color = COLORS_BY_STATUS[call.status] ?? 'secondaryText',
  ...props
}) =>
  call.status === 'active' ? (
    <ElapsedTime startedAt={call.answeredAt} color={color} {...props} />
  ) : (
    <AppText aria-live="polite" color={color} {...props}>
      {getCallStatusLabel(call)}
    </AppText>
  );

export default CallStatus;
