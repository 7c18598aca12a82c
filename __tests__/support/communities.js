import {createCommunity} from '../../dev/seed/communities.js';
import {createUsers} from './people.js';

/** Returns `{communityId, owner, member}` with two new users. */
export const createCommunityWithMember = async (backend, fields) => {
  const [owner, member] = await createUsers(backend, 2);
  const communityId = await createCommunity(owner, {
    ...fields,
    members: [member],
  });
  return {communityId, owner, member};
};

export const openCommunities = async phone => {
  await phone.openTab('Feed');
  await phone.getByRole('radio', 'Communities').click();
};

export const selectCommunityOption = async (phone, optionName) => {
  await phone.getButton('Community options').click();
  await phone.confirmDialog(optionName);
};
