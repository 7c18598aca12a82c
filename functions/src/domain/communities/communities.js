import {getSearchKeys} from '../../../shared/search.js';
import {tryCommitBatch} from '../common/batches.js';
import {applyResubmission} from '../common/resubmission.js';
import {assertCanPublish} from '../moderation/publishing.js';
import {assertCommunityOwner} from './access.js';
import {addMemberWrites, verifyMembership} from './members.js';
import {getCommunityReference} from './references.js';

const getDetailFields = ({name, description}) => ({
  name,
  description,
  searchKeys: getSearchKeys([name]),
});

export const updateCommunity = async (context, userId, input) => {
  await assertCommunityOwner(context, input.communityId, userId);
  await assertCanPublish(context, userId);
  await getCommunityReference(context, input.communityId).update(
    getDetailFields(input),
  );
};

export const createCommunity = async (context, userId, input) => {
  const {communityId, submittedAtMs} = input;
  await assertCanPublish(context, userId);
  const reference = getCommunityReference(context, communityId);
  const fields = {...getDetailFields(input), submittedAtMs};
  const batch = context.db.batch();
  batch.create(reference, {
    ...fields,
    ownerId: userId,
    memberCount: 1,
    createdAt: new Date(context.clock.now()),
  });
  addMemberWrites(context, batch, {communityId, userId, role: 'owner'});
  if (await tryCommitBatch(batch)) {
    await verifyMembership(context, communityId, userId);
  } else {
    await applyResubmission(reference, {ownerField: 'ownerId', userId}, fields);
  }
};
