import {useNavigation} from '@react-navigation/native';
import {useRouteChat} from '../../hooks/chats/useChat';
import EmptyState from '../common/EmptyState';
import ErrorState from '../common/ErrorState';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import Skeleton from '../common/Skeleton';

/** Renders children(chat) for route params, or a screen with the reason why not. */
const ChatLoader = ({params, children}) => {
  const navigation = useNavigation();
  const {data: chat, error, retry} = useRouteChat(params);
  if (chat) {
    return children(chat);
  }

  const renderPlaceholder = () => {
    if (chat === null || error?.code === 'not-allowed') {
      return (
        <EmptyState
          icon="message-off-outline"
          message="You’re not a member of this chat."
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      );
    }
    return error ? <ErrorState error={error} onRetry={retry} /> : <Skeleton />;
  };

  return (
    <Screen header={<ScreenHeader title="Chat" />}>
      {renderPlaceholder()}
    </Screen>
  );
};

export default ChatLoader;
