import {forEachSnapshot} from '../common/documents.js';
import {removeCommunityPosts} from '../feed/posts.js';
import {assertCommunityOwner} from './access.js';
import {getCommunityReference, getMembershipReference} from './references.js';

/**
 * Deletes a community with its posts and members. Its document is deleted first,
 * which stops joins, and a marker lets the schedule complete an interrupted call.
 */
export const purgeCommunity = async (context, communityId) => {
  const {db} = context;
  const reference = getCommunityReference(context, communityId);
  const markerReference = db.doc(`communityDeletions/${communityId}`);
  await db.batch().delete(reference).set(markerReference, {}).commit();
  await forEachSnapshot(reference.collection('members'), member =>
    db
      .batch()
      .delete(member.ref)
      .delete(getMembershipReference(context, communityId, member.id))
      .commit(),
  );
  await removeCommunityPosts(context, communityId);
  await db.recursiveDelete(reference);
  await markerReference.delete();
};

export const deleteCommunity = async (context, userId, {communityId}) => {
  if ((await getCommunityReference(context, communityId).get()).exists) {
    await assertCommunityOwner(context, communityId, userId);
    await purgeCommunity(context, communityId);
  }
};

export const resumeCommunityDeletions = context =>
  forEachSnapshot(context.db.collection('communityDeletions'), ({id}) =>
    purgeCommunity(context, id),
  );
