import {DomainError} from '../../../shared/errors.js';
import {MEGABYTE} from '../../../shared/plans.js';
import {attachMedia, findMedia} from '../media/uploads.js';

const MAX_CLIP_SIZE_BYTES = 2 * MEGABYTE;

/** Turns a grant of userId into a clip. Repeating the call is harmless. */
export const createClip = async (
  context,
  userId,
  {channelId, transmissionId, ...fields},
) => {
  const {db, clock} = context;
  const [member, grant, clip] = await db.getAll(
    db.doc(`channels/${channelId}/members/${userId}`),
    db.doc(`channels/${channelId}/grants/${transmissionId}`),
    db.doc(`channels/${channelId}/voiceClips/${transmissionId}`),
  );
  if (clip.get('speakerId') === userId) {
    return;
  }
  if (!member.exists || grant.get('speakerId') !== userId) {
    throw new DomainError(
      'not-allowed',
      `userId "${userId}" has no grant "${transmissionId}" as a member of channelId "${channelId}"`,
    );
  }
  const media = await findMedia(context, fields.audioUrl);
  if (media?.sizeBytes > MAX_CLIP_SIZE_BYTES) {
    throw new DomainError(
      'invalid-input',
      `sizeBytes ${media.sizeBytes} exceeds the clip limit ${MAX_CLIP_SIZE_BYTES}`,
      {field: 'audioUrl'},
    );
  }
  await attachMedia(context, userId, {
    url: fields.audioUrl,
    documentPath: clip.ref.path,
    contentTypePrefix: 'audio/',
  });
  await db
    .batch()
    .set(clip.ref, {
      ...fields,
      ...grant.data(),
      channelId,
      createdAt: new Date(clock.now()),
    })
    .delete(grant.ref)
    .commit();
};
