import {useState} from 'react';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ContactListItem from '../../components/sos/ContactListItem';
import PickerLayout from '../../components/sos/PickerLayout';
import {usePermission} from '../../hooks/common/usePermission';
import {usePhoneBook} from '../../hooks/sos/usePhoneBook';
import {ROUTES} from '../../navigation/routes';

const TITLE = 'My contacts';

const SosPhoneContactsScreen = ({navigation}) => {
  const [inputText, setInputText] = useState('');
  const {status, openSettings} = usePermission('contacts');
  const phoneBook = usePhoneBook(inputText);

  const openForm = params => navigation.replace(ROUTES.SOS_ADD_PHONE, params);

  const renderEntry = ({item: {name, label, number}}) => (
    <ContactListItem
      contact={{name}}
      subtitle={label ? `${number} · ${label}` : number}
      onPress={() => openForm({name, phoneNumber: number})}
    />
  );

  if (status === 'denied') {
    return (
      <Screen header={<ScreenHeader title={TITLE} />}>
        <EmptyState
          icon="contacts-outline"
          message="Allow contacts access in Settings to pick someone. Only the contact you pick leaves your phone."
          actionLabel="Open Settings"
          onAction={openSettings}>
          <Button
            label="Enter a number"
            variant="text"
            isCompact
            onPress={openForm}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <PickerLayout
      title={TITLE}
      label="Search contacts"
      value={inputText}
      onChangeText={setInputText}
      source={phoneBook}
      renderItem={renderEntry}
      emptyState={
        <EmptyState
          icon="account-search-outline"
          message="No contact with a phone number was found."
          actionLabel="Enter a number"
          onAction={openForm}
        />
      }
    />
  );
};

export default SosPhoneContactsScreen;
