import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useUserSearch} from '../../hooks/auth/useUserSearch';
import {spacing} from '../../theme/tokens';
import Avatar from './Avatar';
import DataList from './DataList';
import EmptyState from './EmptyState';
import ListItem from './ListItem';
import SearchField from './SearchField';
import UserListItem from './UserListItem';

/**
 * A search field with its matching users, or suggestedUserIds while it is empty.
 * children show below the field.
 */
const UserSearchList = ({
  suggestedUserIds = [],
  onSelect,
  renderTrailing,
  children,
}) => {
  const [inputText, setInputText] = useState('');
  const search = useUserSearch(inputText);

  const getRowProps = user => ({
    trailing: renderTrailing?.(user),
    onPress: () => onSelect(user),
  });

  const renderSuggestion = ({item}) => (
    <UserListItem userId={item.id} {...getRowProps(item)} />
  );

  const renderMatch = ({item: user}) => (
    <ListItem
      leading={
        <Avatar
          colorKey={user.id}
          name={user.displayName}
          imageUrl={user.avatarUrl}
        />
      }
      title={user.displayName}
      titleLineCount={1}
      subtitle={`@${user.handle}`}
      {...getRowProps(user)}
    />
  );

  return (
    <>
      <SearchField
        label="Search by handle or name"
        placeholder="Handle or name"
        value={inputText}
        onChangeText={setInputText}
        autoFocus
        style={styles.field}
      />
      {children}
      <DataList
        source={
          search.searchText
            ? search
            : {data: suggestedUserIds.map(id => ({id}))}
        }
        renderItem={search.searchText ? renderMatch : renderSuggestion}
        emptyState={
          <EmptyState
            icon="account-search-outline"
            message={
              search.searchText
                ? 'No one matches that. Check the spelling.'
                : 'Type a handle or a name to find someone.'
            }
          />
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  field: {marginHorizontal: spacing.lg, marginVertical: spacing.sm},
});

export default UserSearchList;
