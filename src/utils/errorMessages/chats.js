import {MAX_GROUP_SIZE} from '../../../functions/shared/chats';
import {formatDuration} from '../format';

export default {
  'chat-not-accepted': 'You can call once your message request is accepted.',
  'group-full': `A group can have up to ${MAX_GROUP_SIZE} people.`,
  'voice-note-limit': ({maxDurationMs}) =>
    `Recording stopped at your plan’s limit of ${formatDuration(maxDurationMs)}.`,
  'identity-conflict': 'Your keys just changed on another phone. Try again.',
  'identity-locked': 'Restore your chats on this phone first.',
  'recovery-code-malformed': 'A recovery code has 32 letters and digits.',
  'recovery-code-mismatch':
    'That isn’t the current code for this account. Check each character.',
  'ciphertext-invalid': 'This was damaged or altered, so it can’t be opened.',
  'format-unsupported': 'Update Earshot to open this.',
};
