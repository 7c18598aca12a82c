import {MAX_JOINED_COMMUNITY_COUNT} from '../../../functions/shared/communities';

export default {
  'not-community-member': 'Join this community first.',
  'community-banned': 'The owner removed you from this community.',
  'community-limit-reached': `You can be in up to ${MAX_JOINED_COMMUNITY_COUNT} communities. Leave one first.`,
};
