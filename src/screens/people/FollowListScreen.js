import ChipBar from '../../components/common/ChipBar';
import DataList from '../../components/common/DataList';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import FollowListItem from '../../components/people/FollowListItem';
import {useUser, useUserId} from '../../hooks/auth/useUser';
import {useFollowList} from '../../hooks/people/usePeople';
import {ROUTES} from '../../navigation/routes';

const KIND_OPTIONS = [
  {value: 'followers', label: 'Followers'},
  {value: 'following', label: 'Following'},
];

const EMPTY_MESSAGES = {
  followers: 'No followers yet.',
  following: 'Not following anyone yet.',
};

const FollowListScreen = ({navigation, route}) => {
  const {userId, kind} = route.params;
  const {displayName, handle} = useUser(userId);
  const isOwnList = useUserId() === userId;
  const list = useFollowList(userId, kind);
  const handleFindPeople = () => navigation.navigate(ROUTES.PEOPLE_SEARCH);

  return (
    <Screen
      header={
        <>
          <ScreenHeader title={displayName} subtitle={handle && `@${handle}`} />
          <ChipBar
            label="List"
            options={KIND_OPTIONS}
            value={kind}
            onChange={value => navigation.setParams({kind: value})}
          />
        </>
      }>
      <DataList
        key={kind}
        source={list}
        renderItem={({item}) => (
          <FollowListItem
            userId={item.id}
            isRemovable={isOwnList && kind === 'followers'}
            onRemoved={list.removeItem}
          />
        )}
        emptyState={
          <EmptyState
            icon="account-multiple-outline"
            message={EMPTY_MESSAGES[kind]}
            actionLabel="Find people"
            onAction={isOwnList ? handleFindPeople : undefined}
          />
        }
      />
    </Screen>
  );
};

export default FollowListScreen;
