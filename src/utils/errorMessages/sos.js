import {MAX_SOS_CONTACT_COUNT} from '../../../functions/shared/sos';

export default {
  'sos-blocks-sign-out': 'End your SOS before you sign out.',
  'sos-contact-limit': `You can have up to ${MAX_SOS_CONTACT_COUNT} SOS contacts. Remove one first.`,
  'sos-test-during-alert': 'You can’t send a test while your SOS is active.',
};
