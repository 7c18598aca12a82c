import {useState} from 'react';
import DataList from '../../components/common/DataList';
import EmptyState from '../../components/common/EmptyState';
import ContactListItem from '../../components/sos/ContactListItem';
import PickerLayout from '../../components/sos/PickerLayout';
import {usePermission} from '../../hooks/common/usePermission';
import {usePhoneBook} from '../../hooks/sos/usePhoneBook';
import {ROUTES} from '../../navigation/routes';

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

  return (
    <PickerLayout
      title="My contacts"
      label="Search contacts"
      value={inputText}
      onChangeText={setInputText}>
      {status === 'denied' ? (
        <EmptyState
          icon="contacts-outline"
          message="Allow contacts access in Settings to pick someone. Only the number you pick leaves your phone."
          actionLabel="Open Settings"
          onAction={openSettings}
        />
      ) : (
        <DataList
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
      )}
    </PickerLayout>
  );
};

export default SosPhoneContactsScreen;
