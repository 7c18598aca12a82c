import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {StyleSheet} from 'react-native';
import ChannelGrid from '../../components/channels/ChannelGrid';
import ChannelSearchResults from '../../components/channels/ChannelSearchResults';
import SearchField from '../../components/common/SearchField';
import {useSearchText} from '../../hooks/common/useSearchText';
import {ROUTES} from '../../navigation/routes';
import {spacing} from '../../theme/tokens';

const ChannelsScreen = () => {
  const navigation = useNavigation();
  const [inputText, setInputText] = useState('');
  const searchText = useSearchText(inputText);

  const handleOpen = useCallback(
    channelId => {
      setInputText('');
      navigation.navigate(ROUTES.CHANNEL, {channelId});
    },
    [navigation],
  );

  return (
    <>
      <SearchField
        label="Search public channels"
        value={inputText}
        onChangeText={setInputText}
        style={styles.searchField}
      />
      {searchText ? (
        <ChannelSearchResults searchText={searchText} onOpen={handleOpen} />
      ) : (
        <ChannelGrid onOpen={handleOpen} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  searchField: {marginHorizontal: spacing.lg, marginBottom: spacing.sm},
});

export default ChannelsScreen;
