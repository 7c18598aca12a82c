import {MAX_BLOCK_COUNT} from '../../../functions/shared/users';

export default {
  'rules-not-accepted': 'Agree to the community rules before you post.',
  'block-limit-reached': `You can block up to ${MAX_BLOCK_COUNT} people. Unblock someone first.`,
  'moderator-protected': 'A moderator’s account can’t be suspended here.',
};
