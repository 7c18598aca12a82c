import {forEachSnapshot} from '../common/documents.js';
import {assertCommunityOwner} from './access.js';
import {getCommunityReference, getMembershipReference} from './references.js';

/**
 * Deletes a community with its posts and members. The community document is
 * deleted first, which makes every concurrent join fail. Idempotent.
 */
export const purgeCommunity = async (context, communityId) => {
  const {db} = context;
  const reference = getCommunityReference(context, communityId);
  await reference.delete();
  await forEachSnapshot(reference.collection('members'), ({id: userId}) =>
    getMembershipReference(context, communityId, userId).delete(),
  );
  await db.recursiveDelete(reference);
};

export const deleteCommunity = async (context, userId, {communityId}) => {
  // Without the document, the request resumes an interrupted deletion.
  if ((await getCommunityReference(context, communityId).get()).exists) {
    await assertCommunityOwner(context, communityId, userId);
  }
  await purgeCommunity(context, communityId);
};
