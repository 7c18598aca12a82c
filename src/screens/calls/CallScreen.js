import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {Keyboard} from 'react-native';
import CallView from '../../components/calls/CallView';
import DarkTheme from '../../components/calls/DarkTheme';
import Screen from '../../components/common/Screen';
import {useCall, useCallActions} from '../../hooks/calls/useCall';

const ENDED_DISPLAY_MS = 2500;

/** Shows the current call. `{chatId, kind}` or `{userId, kind}` starts one. */
const CallScreen = ({navigation, route: {params}}) => {
  const call = useCall();
  const {startCall, dismissEndedCall} = useCallActions();
  const isFocused = useIsFocused();
  const target = params?.kind ? params : null;
  const isIdle = !call && !target;
  const hasEnded = call?.status === 'ended';

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  useEffect(() => {
    if (target) {
      startCall(target);
      navigation.replaceParams({});
    }
  }, [navigation, startCall, target]);

  useEffect(() => {
    if (isIdle && isFocused) {
      navigation.goBack();
    }
  }, [isFocused, isIdle, navigation]);

  useEffect(() => {
    const timer = hasEnded && setTimeout(dismissEndedCall, ENDED_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [dismissEndedCall, hasEnded]);

  return (
    <DarkTheme>
      {call ? (
        <CallView call={call} onMinimize={navigation.goBack} />
      ) : (
        <Screen />
      )}
    </DarkTheme>
  );
};

export default CallScreen;
