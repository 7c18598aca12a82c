import Avatar from '../common/Avatar';
import ListItem from '../common/ListItem';
import UserListItem from '../common/UserListItem';

/** A ListItem with the avatar and name of a user contact or a phone contact. */
const ContactListItem = ({contact: {contactUserId, name}, ...props}) =>
  contactUserId ? (
    <UserListItem userId={contactUserId} {...props} />
  ) : (
    <ListItem
      leading={<Avatar colorKey={name} name={name} />}
      title={name}
      titleLineCount={1}
      {...props}
    />
  );

export default ContactListItem;
