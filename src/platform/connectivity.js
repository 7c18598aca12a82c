import NetInfo from '@react-native-community/netinfo';

export const createConnectivity = () => {
  // By default NetInfo polls a Google server on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    // isConnected is null while it is unknown, which must not block requests.
    subscribe: onChange =>
      NetInfo.addEventListener(({isConnected, type}) =>
        onChange({isOnline: isConnected !== false, networkType: type}),
      ),
  };
};
