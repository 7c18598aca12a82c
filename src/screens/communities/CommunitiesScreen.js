import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import DataList from '../../components/common/DataList';
import EmptyState from '../../components/common/EmptyState';
import ListHeading from '../../components/common/ListHeading';
import SearchField from '../../components/common/SearchField';
import CommunityCard, {
  COMMUNITY_CARD_HEIGHT,
} from '../../components/communities/CommunityCard';
import {useSearchText} from '../../hooks/common/useSearchText';
import {
  useCommunityDirectory,
  useCommunitySearch,
} from '../../hooks/communities/useCommunityDirectory';
import {ROUTES} from '../../navigation/routes';
import {spacing} from '../../theme/tokens';

const renderRow = ({item}) =>
  item.heading ? (
    <ListHeading title={item.heading} />
  ) : (
    <CommunityCard
      communityId={item.id}
      fetchedCommunity={item.name ? item : undefined}
    />
  );

const CommunitiesScreen = () => {
  const navigation = useNavigation();
  const [inputText, setInputText] = useState('');
  const searchText = useSearchText(inputText);
  const directory = useCommunityDirectory();
  const search = useCommunitySearch(searchText);

  return (
    <>
      <SearchField
        label="Search communities"
        value={inputText}
        onChangeText={setInputText}
        style={styles.field}
      />
      <DataList
        key={searchText}
        source={searchText ? search : directory}
        cardHeight={COMMUNITY_CARD_HEIGHT}
        renderItem={renderRow}
        emptyState={
          <EmptyState
            icon={searchText ? 'magnify' : 'account-group-outline'}
            message={
              searchText
                ? 'No community has that name yet.'
                : 'Bring people together around a place or an interest.'
            }
            actionLabel="Start a community"
            onAction={() => navigation.navigate(ROUTES.COMMUNITY_EDITOR)}
          />
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  field: {marginHorizontal: spacing.lg, marginVertical: spacing.xs},
});

export default CommunitiesScreen;
