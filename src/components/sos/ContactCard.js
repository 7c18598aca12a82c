import {memo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useOperation} from '../../hooks/common/useAction';
import {useServerTime} from '../../hooks/common/useServerTime';
import {
  useInvitationToast,
  useRemoveSosContact,
  useSosContactName,
} from '../../hooks/sos/useSosContacts';
import {spacing} from '../../theme/tokens';
import AppText from '../common/AppText';
import ConfirmDialog from '../common/ConfirmDialog';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import ListItem from '../common/ListItem';
import Section from '../common/Section';
import Spinner from '../common/Spinner';
import SwitchListItem from '../common/SwitchListItem';
import ContactListItem from './ContactListItem';

const getStatus = ({state, contactUserId, codeExpiresAt}, nowMs) => {
  if (state === 'verified') {
    return {color: 'receiving', label: 'Confirmed'};
  }
  if (state === 'revoked') {
    return {color: 'dangerText', label: 'Opted out', canReinvite: true};
  }
  return contactUserId || codeExpiresAt > nowMs
    ? {
        color: 'warning',
        label: 'Not confirmed yet',
        canReinvite: !contactUserId,
      }
    : {color: 'dangerText', label: 'Needs a new code', canReinvite: true};
};

const ContactCard = ({contact}) => {
  const contactId = contact.id;
  const name = useSosContactName(contact);
  const status = getStatus(contact, useServerTime());
  const [isConfirming, setIsConfirming] = useState(false);
  const [removeContact, isRemoving] = useRemoveSosContact();
  const [setInclusion, isSwitching] = useOperation('setSosContactInclusion');
  const [reinviteContact, isInviting] = useOperation('reinviteSosContact', {
    onSuccess: useInvitationToast(),
  });

  return (
    <Section>
      <ContactListItem
        contact={contact}
        subtitle={
          <>
            <AppText variant="metadata" color={status.color}>
              {status.label}
            </AppText>
            {contact.contactUserId
              ? ' · In\u00a0the\u00a0app'
              : ' · Text\u00a0message'}
          </>
        }
        action={
          <IconButton
            icon="trash-can-outline"
            label={`Remove ${name}`}
            color="secondaryText"
            onPress={() => setIsConfirming(true)}
            style={styles.removeButton}
          />
        }
      />
      {contact.state !== 'revoked' && (
        <SwitchListItem
          title="Include in alerts"
          aria-label={`Include ${name} in alerts`}
          value={contact.isIncluded}
          onChange={isIncluded => setInclusion({contactId, isIncluded})}
          {...(isSwitching && {trailing: <Spinner label="Saving" />})}
        />
      )}
      {status.canReinvite && (
        <ListItem
          title="Invite again"
          aria-label={`Invite ${name} again`}
          trailing={
            isInviting ? (
              <Spinner label="Sending" />
            ) : (
              <Icon name="send-outline" color="accent" />
            )
          }
          onPress={() => reinviteContact({contactId})}
        />
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        title={`Remove ${name}?`}
        message="They won’t get your SOS alerts or see your location."
        confirmLabel="Remove"
        isPending={isRemoving}
        onConfirm={() => removeContact(contactId)}
        onCancel={() => setIsConfirming(false)}
      />
    </Section>
  );
};

const styles = StyleSheet.create({
  removeButton: {marginHorizontal: -spacing.md},
});

export default memo(ContactCard);
