import {useMemo, useState} from 'react';
import EmptyState from '../../components/common/EmptyState';
import RadioListItem from '../../components/common/RadioListItem';
import PickerLayout from '../../components/sos/PickerLayout';
import {ROUTES} from '../../navigation/routes';
import {searchCountries} from '../../utils/countries';

const SosCountryScreen = ({navigation, route}) => {
  const [inputText, setInputText] = useState('');
  const {regionCode} = route.params;
  const countries = useMemo(
    () => searchCountries(inputText, regionCode),
    [inputText, regionCode],
  );

  const renderCountry = ({item: {id, name, callingCode}}) => (
    <RadioListItem
      title={name}
      subtitle={callingCode}
      isSelected={id === regionCode}
      onPress={() =>
        navigation.popTo(ROUTES.SOS_ADD_PHONE, {regionCode: id}, {merge: true})
      }
    />
  );

  return (
    <PickerLayout
      title="Choose a country"
      label="Search countries"
      value={inputText}
      onChangeText={setInputText}
      source={{data: countries}}
      renderItem={renderCountry}
      refreshControl={undefined}
      emptyState={
        <EmptyState
          icon="earth"
          message="No country matches that. Try its calling code."
        />
      }
    />
  );
};

export default SosCountryScreen;
