import {MAX_GROUP_SIZE} from '../../../functions/shared/chats';

export default {
  'chat-not-accepted': 'You can call once your message request is accepted.',
  'group-full': `A group can have up to ${MAX_GROUP_SIZE} people.`,
  'identity-conflict': 'Your keys just changed on another phone. Try again.',
  'identity-locked': 'Restore your chats on this phone first.',
  'recovery-code-malformed': 'A recovery code has 32 letters and digits.',
  'recovery-code-mismatch':
    'That isn’t the current code for this account. Check each character.',
  'ciphertext-invalid': 'This was damaged or altered, so it can’t be opened.',
  'format-unsupported': 'Update Earshot to open this.',
};
