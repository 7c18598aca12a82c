import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {CATEGORY_LABELS} from '../../../functions/shared/proProfiles';
import ChipBar from '../../components/common/ChipBar';
import DataList from '../../components/common/DataList';
import EmptyState from '../../components/common/EmptyState';
import SearchField from '../../components/common/SearchField';
import ProProfileCard from '../../components/neighborhood/ProProfileCard';
import {useCoarseLocation} from '../../hooks/neighborhood/useCoarseLocation';
import {useProProfileSearch} from '../../hooks/neighborhood/useProProfiles';
import {ROUTES} from '../../navigation/routes';
import {spacing} from '../../theme/tokens';

const CATEGORY_OPTIONS = [
  {value: null, label: 'All'},
  ...Object.entries(CATEGORY_LABELS).map(([value, label]) => ({value, label})),
];

const ConnectScreen = () => {
  const navigation = useNavigation();
  const [inputText, setInputText] = useState('');
  const [category, setCategory] = useState(null);
  const {coordinates: center} = useCoarseLocation();
  const search = useProProfileSearch({inputText, category, center});

  const handleClear = () => {
    setInputText('');
    setCategory(null);
  };

  const emptyState =
    inputText || category ? (
      <EmptyState
        icon="briefcase-search-outline"
        message="No professional matches that."
        actionLabel="Show everyone"
        onAction={handleClear}
      />
    ) : (
      <EmptyState
        icon="briefcase-outline"
        message="No one is listed yet. Be the first."
        actionLabel="Offer your skills"
        onAction={() => navigation.navigate(ROUTES.PRO_PROFILE_EDITOR)}
      />
    );

  return (
    <>
      <SearchField
        label="Search skills or services"
        value={inputText}
        onChangeText={setInputText}
        style={styles.field}
      />
      <ChipBar
        label="Category"
        options={CATEGORY_OPTIONS}
        value={category}
        onChange={setCategory}
        isTonal
      />
      <DataList
        source={search}
        cardHeight={148}
        initialNumToRender={5}
        renderItem={({item}) => (
          <ProProfileCard profile={item} center={center} />
        )}
        emptyState={emptyState}
      />
    </>
  );
};

const styles = StyleSheet.create({
  field: {marginHorizontal: spacing.lg, marginVertical: spacing.xs},
});

export default ConnectScreen;
