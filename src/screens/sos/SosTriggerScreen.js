import {useEffect, useState} from 'react';
import ActiveSos from '../../components/sos/ActiveSos';
import EndedSos from '../../components/sos/EndedSos';
import IdleSos from '../../components/sos/IdleSos';
import SosCountdown from '../../components/sos/SosCountdown';
import {
  useEndedSosAlert,
  useSosActions,
  useSosAlert,
} from '../../hooks/sos/useSosAlert';

/** Shows the user's own SOS. Opening it, as a link can, never starts one. */
const SosTriggerScreen = ({navigation}) => {
  const alert = useSosAlert();
  const endedAlert = useEndedSosAlert();
  const {cancelCountdown} = useSosActions();
  const [initialEndedAlert] = useState(endedAlert);

  useEffect(
    () => navigation.addListener('beforeRemove', cancelCountdown),
    [cancelCountdown, navigation],
  );

  // A press that comes too late stays here, where the sent alert shows.
  const handleCancel = () => cancelCountdown() && navigation.goBack();

  if (alert) {
    return alert.phase === 'counting' ? (
      <SosCountdown onCancel={handleCancel} />
    ) : (
      <ActiveSos alert={alert} />
    );
  }
  return endedAlert !== initialEndedAlert || endedAlert?.state === 'ending' ? (
    <EndedSos state={endedAlert.state} />
  ) : (
    <IdleSos />
  );
};

export default SosTriggerScreen;
