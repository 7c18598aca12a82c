import ChatLoader from '../../components/chats/ChatLoader';
import SafetyCodeDetails from '../../components/chats/SafetyCodeDetails';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import {useUser} from '../../hooks/auth/useUser';

const SafetyCodeScreen = ({route: {params}}) => {
  const {displayName} = useUser(params.memberId);
  return (
    <ChatLoader params={params}>
      {chat => (
        <Screen
          header={<ScreenHeader title="Safety code" subtitle={displayName} />}>
          <SafetyCodeDetails chat={chat} memberId={params.memberId} />
        </Screen>
      )}
    </ChatLoader>
  );
};

export default SafetyCodeScreen;
