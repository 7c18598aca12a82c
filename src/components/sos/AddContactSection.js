import {useNavigation} from '@react-navigation/native';
import {MAX_SOS_CONTACT_COUNT} from '../../../functions/shared/sos';
import {ROUTES} from '../../navigation/routes';
import ListItem from '../common/ListItem';
import Section from '../common/Section';

const SOURCES = [
  {
    routeName: ROUTES.SOS_ADD_PHONE,
    icon: 'dialpad',
    title: 'Enter a phone number',
  },
  {
    routeName: ROUTES.SOS_PHONE_CONTACTS,
    icon: 'contacts-outline',
    title: 'Pick from my contacts',
  },
  {routeName: ROUTES.SOS_ADD_USER, icon: 'at', title: 'Find by handle'},
];

const AddContactSection = ({contactCount}) => {
  const navigation = useNavigation();
  return (
    <Section
      title={`Add a contact · ${contactCount} of ${MAX_SOS_CONTACT_COUNT} added`}
      note="In-app alerts arrive only while Earshot is running on your contact’s phone. On an iPhone, that usually means open. Text messages don’t need the app.">
      {contactCount < MAX_SOS_CONTACT_COUNT ? (
        SOURCES.map(({routeName, ...source}) => (
          <ListItem
            key={routeName}
            {...source}
            hasChevron
            onPress={() => navigation.navigate(routeName)}
          />
        ))
      ) : (
        <ListItem
          icon="account-multiple-check-outline"
          title="Your list is full"
          subtitle="Remove a contact to add another."
        />
      )}
    </Section>
  );
};

export default AddContactSection;
