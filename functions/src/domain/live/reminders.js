import {embedName} from '../../../shared/bidi.js';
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

const getReminderId = ({id, scheduledAt}) =>
  `stream-reminder-${id}-${scheduledAt}`;

const forEachFollower = ({db}, hostId, handleFollowerId) =>
  forEachSnapshot(
    db.collection('follows').where('followeeId', '==', hostId),
    follow => handleFollowerId(follow.get('followerId')),
  );

const notifyFollowers = async (context, stream) => {
  const {db, clock, push} = context;
  const remainingMs = stream.scheduledAt - clock.now();
  const host = await readDocument(db.doc(`users/${stream.hostId}`));
  if (remainingMs <= 0 || !host) {
    return;
  }
  const payload = {
    id: getReminderId(stream),
    category: 'live',
    senderId: host.id,
    title: `${embedName(host.displayName)} goes live in ${Math.ceil(remainingMs / MINUTE_MS)} min`,
    body: stream.title,
    link: getStreamLink(stream.id),
    timeToLiveMs: remainingMs,
  };
  await forEachFollower(context, host.id, async followerId => {
    if (await canWatchStream(context, followerId, stream)) {
      await push.send(followerId, payload);
    }
  });
};

/** Keeps a sent reminder from reaching a phone that comes online later. */
export const retractReminder = async (context, {hostId, sentReminderId}) => {
  if (sentReminderId) {
    await forEachFollower(context, hostId, followerId =>
      context.push.retract(followerId, sentReminderId),
    );
  }
};

/** Honors an edit or a cancellation that came while the reminder was being sent. */
const markReminded = (context, streamId, sentReminderId) =>
  retryOnConflict(async () => {
    const stream = await requireStream(context, streamId);
    const isPostponed = stream.remindAt > context.clock.now();
    await getStreamReference(context, streamId).update(
      {sentReminderId, ...(!isPostponed && {remindAt: null})},
      stream.precondition,
    );
    if (isPostponed || stream.state === 'cancelled') {
      await retractReminder(context, {...stream, sentReminderId});
    }
  });

/** A run that is interrupted or repeated sends no duplicate, by the push id. */
export const sendStreamReminders = context =>
  forEachSnapshot(
    context.db
      .collection('liveStreams')
      .where('remindAt', '<=', new Date(context.clock.now())),
    async snapshot => {
      const stream = convertSnapshot(snapshot);
      await notifyFollowers(context, stream);
      await markReminded(context, stream.id, getReminderId(stream));
    },
  );
