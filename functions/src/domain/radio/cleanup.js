import {DAY_MS, MINUTE_MS} from '../../../shared/time.js';
import {deleteMatches, forEachSnapshot} from '../common/documents.js';
import {deleteMedia} from '../media/uploads.js';
import {updateFloor} from './floor.js';
import {updatePresence} from './presence.js';
import {refreshSummary} from './presenceSummary.js';

export const CLIP_RETENTION_MS = 30 * DAY_MS;
export const SIGNAL_RETENTION_MS = 10 * MINUTE_MS;

const deleteClips = (context, query) =>
  forEachSnapshot(query, async snapshot => {
    await deleteMedia(context, snapshot.get('audioUrl'));
    await snapshot.ref.delete();
  });

/** Deletes the grants and clips of all channels that match the where clause. */
const deleteTransmissions = async (context, ...clause) => {
  const {db} = context;
  await deleteMatches(db.collectionGroup('grants').where(...clause));
  await deleteClips(context, db.collectionGroup('voiceClips').where(...clause));
};

export const deleteExpiredClips = context =>
  deleteTransmissions(
    context,
    'startedAt',
    '<',
    new Date(context.clock.now() - CLIP_RETENTION_MS),
  );

export const deleteStaleSignals = ({db, clock}) =>
  deleteMatches(
    db
      .collectionGroup('signals')
      .where('updatedAt', '<', new Date(clock.now() - SIGNAL_RETENTION_MS)),
  );

/** Cuts the live audio of userId, whose member document is already deleted. */
export const removeMemberRadioData = async (context, channelId, userId) => {
  const {db} = context;
  await db
    .batch()
    .delete(db.doc(`channels/${channelId}/listeners/${userId}`))
    .delete(db.doc(`channels/${channelId}/cursors/${userId}`))
    .commit();
  await Promise.all([
    refreshSummary(context, channelId),
    updateFloor(context, userId, {action: 'revoke', channelId}),
  ]);
};

/** Deletes the voice data of a channel whose members are already deleted. */
export const deleteChannelRadioData = async (context, channelId) => {
  const channel = context.db.doc(`channels/${channelId}`);
  for (const name of ['listeners', 'locks', 'state', 'grants', 'cursors']) {
    await deleteMatches(channel.collection(name));
  }
  await deleteClips(context, channel.collection('voiceClips'));
};

export const deleteUserRadioData = async (context, userId) => {
  await updatePresence(context, userId, {channelIds: []});
  await deleteTransmissions(context, 'speakerId', '==', userId);
  await deleteMatches(
    context.db.collectionGroup('signals').where('senderId', '==', userId),
  );
};
