import ChatsTabBadge from '../../components/chats/ChatsTabBadge';
import NewChatButton from '../../components/chats/NewChatButton';
import AddChatMembersScreen from '../../screens/chats/AddChatMembersScreen';
import ChatDetailsScreen from '../../screens/chats/ChatDetailsScreen';
import ChatMediaScreen from '../../screens/chats/ChatMediaScreen';
import ChatRequestsScreen from '../../screens/chats/ChatRequestsScreen';
import ChatScreen from '../../screens/chats/ChatScreen';
import ChatsScreen from '../../screens/chats/ChatsScreen';
import NameGroupScreen from '../../screens/chats/NameGroupScreen';
import NewChatScreen from '../../screens/chats/NewChatScreen';
import NewGroupScreen from '../../screens/chats/NewGroupScreen';
import RecoveryCodeScreen from '../../screens/chats/RecoveryCodeScreen';
import RenameChatScreen from '../../screens/chats/RenameChatScreen';
import RestoreHistoryScreen from '../../screens/chats/RestoreHistoryScreen';
import SafetyCodeScreen from '../../screens/chats/SafetyCodeScreen';
import {ROUTES, TABS} from '../routes';

export default {
  sections: [
    {
      tabName: TABS.CHATS,
      label: 'Chats',
      component: ChatsScreen,
      headerActions: NewChatButton,
      badge: ChatsTabBadge,
    },
  ],
  screens: [
    {
      name: ROUTES.CHAT,
      component: ChatScreen,
      path: 'chats/:chatId',
      getId: ({params}) => params.chatId ?? params.userId,
    },
    {name: ROUTES.NEW_CHAT, component: NewChatScreen},
    {name: ROUTES.NEW_GROUP, component: NewGroupScreen},
    {name: ROUTES.NAME_GROUP, component: NameGroupScreen},
    {name: ROUTES.CHAT_DETAILS, component: ChatDetailsScreen},
    {name: ROUTES.CHAT_REQUESTS, component: ChatRequestsScreen},
    {name: ROUTES.ADD_CHAT_MEMBERS, component: AddChatMembersScreen},
    {name: ROUTES.RENAME_CHAT, component: RenameChatScreen},
    {name: ROUTES.SAFETY_CODE, component: SafetyCodeScreen},
    {name: ROUTES.CHAT_MEDIA, component: ChatMediaScreen},
    {name: ROUTES.RECOVERY_CODE, component: RecoveryCodeScreen},
    {name: ROUTES.RESTORE_HISTORY, component: RestoreHistoryScreen},
  ],
};
