import Avatar from '../../components/common/Avatar';
import ListItem from '../../components/common/ListItem';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import UserSearchList from '../../components/common/UserSearchList';
import {useRecentPeerIds} from '../../hooks/chats/useRecentPeerIds';
import {ROUTES} from '../../navigation/routes';

const NewChatScreen = ({navigation}) => (
  <Screen header={<ScreenHeader title="New chat" />}>
    <UserSearchList
      suggestedUserIds={useRecentPeerIds()}
      onSelect={({id}) => navigation.replace(ROUTES.CHAT, {userId: id})}>
      <ListItem
        leading={<Avatar icon="account-group" />}
        title="New group"
        hasChevron
        onPress={() => navigation.navigate(ROUTES.NEW_GROUP)}
      />
    </UserSearchList>
  </Screen>
);

export default NewChatScreen;
