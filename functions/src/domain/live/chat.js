import {DomainError} from '../../../shared/errors.js';
import {DAY_MS} from '../../../shared/time.js';
import {createIfAbsent} from '../common/documents.js';
import {applyResubmission} from '../common/resubmission.js';
import {assertCanPublish} from '../moderation/publishing.js';
import {assertCanWatch} from './audience.js';
import {
  assertStreamState,
  getStreamReference,
  requireOwnStream,
  requireStream,
} from './documents.js';

export const setStreamChat = async (
  context,
  userId,
  {streamId, isChatEnabled},
) => {
  assertStreamState(await requireOwnStream(context, userId, streamId), 'live');
  await getStreamReference(context, streamId).update({isChatEnabled});
};

export const sendStreamMessage = async (
  context,
  userId,
  {streamId, messageId, text, submittedAtMs},
) => {
  const stream = await requireStream(context, streamId);
  await assertCanWatch(context, userId, stream);
  assertStreamState(stream, 'live');
  if (![stream.hostId, ...stream.viewerIds].includes(userId)) {
    throw new DomainError(
      'not-allowed',
      `userId "${userId}" is not watching streamId "${streamId}"`,
    );
  }
  if (!stream.isChatEnabled) {
    throw new DomainError(
      'stream-chat-disabled',
      `streamId "${streamId}" has isChatEnabled false`,
    );
  }
  await assertCanPublish(context, userId);
  const nowMs = context.clock.now();
  const reference = getStreamReference(context, streamId)
    .collection('streamMessages')
    .doc(messageId);
  const isCreated = await createIfAbsent(reference, {
    authorId: userId,
    text,
    submittedAtMs,
    createdAt: new Date(nowMs),
    // Covers a message that is written while closeStream deletes the others.
    expiresAt: new Date(nowMs + DAY_MS),
  });
  if (!isCreated) {
    await applyResubmission(
      reference,
      {ownerField: 'authorId', userId},
      {text, submittedAtMs},
    );
  }
};
