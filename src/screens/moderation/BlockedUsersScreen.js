import DataList from '../../components/common/DataList';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import UserListItem from '../../components/common/UserListItem';
import UnblockButton from '../../components/moderation/UnblockButton';
import {useBlocks} from '../../hooks/moderation/useModeration';

const renderBlock = ({item: {id}}) => (
  <UserListItem userId={id} action={<UnblockButton userId={id} />} />
);

const BlockedUsersScreen = () => (
  <Screen header={<ScreenHeader title="Blocked people" />}>
    <DataList
      source={useBlocks()}
      renderItem={renderBlock}
      emptyState={
        <EmptyState
          icon="account-cancel-outline"
          title="No one is blocked"
          message="To block someone, open the menu on their profile."
        />
      }
    />
  </Screen>
);

export default BlockedUsersScreen;
