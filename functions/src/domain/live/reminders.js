import {getStreamLink} from '../../../shared/live.js';
import {MINUTE_MS} from '../../../shared/time.js';
import {retryOnConflict} from '../common/compareAndSet.js';
import {
  convertSnapshot,
  forEachSnapshot,
  readDocument,
} from '../common/documents.js';
import {canWatchStream} from './audience.js';
import {getStreamReference, requireStream} from './documents.js';

const notifyFollowers = async (context, stream) => {
  const {db, clock, push} = context;
  const remainingMs = stream.scheduledAt - clock.now();
  const host = await readDocument(db.doc(`users/${stream.hostId}`));
  if (remainingMs <= 0 || !host) {
    return;
  }
  const payload = {
    id: `stream-reminder-${stream.id}-${stream.scheduledAt}`,
    category: 'live',
    senderId: host.id,
    title: `${host.displayName} goes live in ${Math.ceil(remainingMs / MINUTE_MS)} min`,
    body: stream.title,
    link: getStreamLink(stream.id),
    timeToLiveMs: remainingMs,
  };
  await forEachSnapshot(
    db.collection('follows').where('followeeId', '==', host.id),
    async follow => {
      const followerId = follow.get('followerId');
      if (await canWatchStream(context, followerId, stream)) {
        await push.send(followerId, payload);
      }
    },
  );
};

/** Keeps a reminder that an edit postponed while this one was being sent. */
const markReminded = (context, streamId) =>
  retryOnConflict(async () => {
    const {remindAt, precondition} = await requireStream(context, streamId);
    const isPostponed = remindAt > context.clock.now();
    await getStreamReference(context, streamId).update(
      {hasReminded: true, ...(!isPostponed && {remindAt: null})},
      precondition,
    );
  });

/** A run that is interrupted or repeated sends no duplicate, by the push id. */
export const sendStreamReminders = context =>
  forEachSnapshot(
    context.db
      .collection('liveStreams')
      .where('remindAt', '<=', new Date(context.clock.now())),
    async snapshot => {
      await notifyFollowers(context, convertSnapshot(snapshot));
      await markReminded(context, snapshot.id);
    },
  );
