import {
  readWithPrecondition,
  retryOnConflict,
} from '../common/compareAndSet.js';
import {deleteMatches, forEachSnapshot} from '../common/documents.js';
import {deleteChannelRadioData} from '../radio/cleanup.js';
import {readMember, requireMember} from './access.js';
import {createRemovalBatch} from './membership.js';
import {getChannelReference, getCodeReference} from './references.js';

const removeMemberOfDeletedChannel = (context, channelId, userId) =>
  retryOnConflict(async () => {
    const member = await readMember(context, channelId, userId);
    if (member) {
      await createRemovalBatch(context, channelId, member).commit();
    }
  });

const deleteChannelContents = async (context, channelId) => {
  const {db} = context;
  const reference = getChannelReference(context, channelId);
  await forEachSnapshot(reference.collection('members'), ({id}) =>
    removeMemberOfDeletedChannel(context, channelId, id),
  );
  for (const name of ['channelInvitations', 'channelRequests', 'channelBans']) {
    await deleteMatches(
      db.collection(name).where('channelId', '==', channelId),
    );
  }
  await deleteChannelRadioData(context, channelId);
  await db.recursiveDelete(reference);
  await db.doc(`channelDeletions/${channelId}`).delete();
};

/**
 * Deletes channel, a result of readWithPrecondition. Its document goes first,
 * which stops joins, and a marker lets the schedule finish after a crash.
 */
export const destroyChannel = async (context, channel) => {
  await context.db
    .batch()
    .delete(getChannelReference(context, channel.id), channel.precondition)
    .delete(getCodeReference(context, channel.inviteCode))
    .set(context.db.doc(`channelDeletions/${channel.id}`), {})
    .commit();
  await deleteChannelContents(context, channel.id);
};

/** Deletes a channel without a permission check. Ignores a missing channel. */
export const deleteChannelById = (context, channelId) =>
  retryOnConflict(async () => {
    const channel = await readWithPrecondition(
      getChannelReference(context, channelId),
    );
    if (channel) {
      await destroyChannel(context, channel);
    }
  });

export const deleteChannel = async (context, userId, {channelId}) => {
  const {exists} = await getChannelReference(context, channelId).get();
  if (exists) {
    await requireMember(context, channelId, userId, 'owner');
    await deleteChannelById(context, channelId);
  }
};

export const resumeChannelDeletions = context =>
  forEachSnapshot(context.db.collection('channelDeletions'), ({id}) =>
    deleteChannelContents(context, id),
  );
