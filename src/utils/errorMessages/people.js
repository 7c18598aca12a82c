import {MAX_FOLLOWING_COUNT} from '../../../functions/shared/people';

export default {
  'follow-limit-reached': `You can follow up to ${MAX_FOLLOWING_COUNT} people. Unfollow someone first.`,
};
