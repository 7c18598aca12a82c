import {isSosRecipient} from '../../../functions/shared/sos';
import {getSosContacts, getSosInvitations} from '../../store/sos/sosEndpoints';
import {addPhoneContact, removeContact} from '../../store/sos/sosThunks';
import {useUser} from '../auth/useUser';
import {useAction} from '../common/useAction';
import {useListener} from '../common/useListener';
import {useToast} from '../common/useToast';

const TOASTS_BY_OUTCOME = {
  invited: {tone: 'success', message: 'Invitation sent.'},
  exists: {tone: 'info', message: 'They’re already on your list.'},
  'sms-unconfirmed': {
    tone: 'info',
    message: 'The text may not have gone out. Ask them if it arrived.',
  },
  'sms-failed': {
    tone: 'error',
    message: 'The text couldn’t be sent. Invite them again in a moment.',
  },
};

export const useSosContacts = () => useListener(getSosContacts);

/** Returns the contacts that an SOS would alert, or undefined if unknown. */
export const useSosRecipients = () =>
  useSosContacts().data?.filter(isSosRecipient);

export const useSosInvitations = state =>
  useListener(getSosInvitations).data?.filter(
    invitation => invitation.state === state,
  ) ?? [];

/** Returns the name of a contact or of a delivery's recipient. */
export const useSosContactName = ({contactUserId, name}) => {
  const {displayName} = useUser(contactUserId);
  return name ?? displayName;
};

/** Returns a function that shows the result of an invitation as a toast. */
export const useInvitationToast = () => {
  const {showToast} = useToast();
  return ({outcome}) => showToast(TOASTS_BY_OUTCOME[outcome]);
};

export const useAddPhoneContact = callbacks =>
  useAction(addPhoneContact, callbacks);

export const useRemoveSosContact = () => useAction(removeContact);
