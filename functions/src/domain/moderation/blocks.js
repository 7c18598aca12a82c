import {DomainError} from '../../../shared/errors.js';
import {MAX_BLOCK_COUNT} from '../../../shared/users.js';
import {createIfAbsent, deleteMatches} from '../common/documents.js';
import {deleteFollow, requireOtherUser} from '../people/follows.js';
import {endSosContactsOnBlock} from '../sos/consent.js';

const getBlocks = ({db}, userId) => db.collection(`users/${userId}/blocks`);

export const unblockUser = async (context, userId, {userId: blockedId}) => {
  await getBlocks(context, userId).doc(blockedId).delete();
};

export const blockUser = async (context, userId, {userId: blockedId}) => {
  await requireOtherUser(context, userId, blockedId);
  const blocks = getBlocks(context, userId);
  const isNewBlock = await createIfAbsent(blocks.doc(blockedId), {
    blockedId,
    createdAt: new Date(context.clock.now()),
  });
  const blockCount = (await blocks.count().get()).data().count;
  if (isNewBlock && blockCount > MAX_BLOCK_COUNT) {
    await blocks.doc(blockedId).delete();
    throw new DomainError(
      'block-limit-reached',
      `blockCount ${blockCount} exceeds ${MAX_BLOCK_COUNT}`,
    );
  }
  await deleteMatches(
    context.db
      .collection(`users/${userId}/notifications`)
      .where('senderId', '==', blockedId),
  );
  await endSosContactsOnBlock(context, userId, blockedId);
  await deleteFollow(context, {followerId: userId, followeeId: blockedId});
  await deleteFollow(context, {followerId: blockedId, followeeId: userId});
};

/** Removes blockedId from the block list of every user. */
export const deleteBlocksOfUser = ({db}, blockedId) =>
  deleteMatches(
    db.collectionGroup('blocks').where('blockedId', '==', blockedId),
  );
