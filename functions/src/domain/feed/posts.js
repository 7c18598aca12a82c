import {hasPostContent} from '../../../shared/feed.js';
import {DomainError} from '../../../shared/errors.js';
import {getGeohash5, roundCoordinates} from '../../../shared/geo.js';
import {PLAN_LIMITS} from '../../../shared/plans.js';
import {
  forEachSnapshot,
  readDocument,
  requireDocument,
} from '../common/documents.js';
import {requireUser} from '../common/users.js';
import {
  isCommunityOwner,
  requireCommunityMember,
} from '../communities/access.js';
import {assertCanPublish} from '../moderation/publishing.js';
import {
  assertAuthor,
  createPublication,
  removePublication,
} from './publications.js';
import {flagAsSensitive} from './sensitiveMedia.js';

/** Throws unless userId may post or comment, in communityId if it is given. */
export const assertCanContribute = async (context, userId, communityId) => {
  await assertCanPublish(context, userId);
  if (communityId) {
    await requireCommunityMember(context, communityId, userId);
  }
};

/** Throws unless userId is the author of post or the owner of its community. */
export const assertCanManagePost = async (context, post, userId) => {
  const isOwner =
    post.communityId &&
    (await isCommunityOwner(context, post.communityId, userId));
  if (!isOwner) {
    assertAuthor(post, userId);
  }
};

const assertAudioDuration = (media, plan) => {
  const maxDurationMs = PLAN_LIMITS[plan].maxVoiceNoteDurationMs;
  const audio = media.find(({type}) => type === 'audio');
  if (audio?.durationMs > maxDurationMs) {
    throw new DomainError(
      'audio-too-long',
      `durationMs ${audio.durationMs} exceeds maxDurationMs ${maxDurationMs} for plan "${plan}"`,
      {maxDurationMs, canUpgrade: plan === 'free'},
    );
  }
};

const getLocationFields = location => {
  const coordinates = roundCoordinates(location);
  return {...coordinates, geohash5: getGeohash5(coordinates)};
};

export const createPost = async (context, userId, input) => {
  const {postId, scope, text, media, isSensitive, location} = input;
  const {communityId = null} = input;
  const [{plan}] = await Promise.all([
    requireUser(context, userId),
    assertCanContribute(context, userId, communityId),
  ]);
  assertAudioDuration(media, plan);
  const post = await createPublication(context, userId, {
    reference: context.db.doc(`posts/${postId}`),
    fields: {
      scope,
      communityId,
      text,
      ...(location && getLocationFields(location)),
      likeCount: 0,
      commentCount: 0,
      editedAt: null,
    },
    media,
    isSensitive,
  });
  return {post};
};

/** isSensitive can add the flag but not remove it. */
export const updatePost = async (context, userId, changes) => {
  const {postId, text, isSensitive} = changes;
  const reference = context.db.doc(`posts/${postId}`);
  const post = await requireDocument(reference);
  assertAuthor(post, userId);
  if (!hasPostContent({text, media: post.media})) {
    throw new DomainError(
      'invalid-input',
      `text is empty and postId "${postId}" has no media`,
    );
  }
  if (text !== post.text) {
    await assertCanContribute(context, userId, post.communityId);
    await reference.update({text, editedAt: new Date(context.clock.now())});
  }
  if (isSensitive) {
    await flagAsSensitive(context, reference.path);
  }
};

/** Deletes a post without a permission check. Idempotent. */
export const removePost = (context, postId) =>
  removePublication(context, context.db.doc(`posts/${postId}`));

export const deletePost = async (context, userId, {postId}) => {
  const post = await readDocument(context.db.doc(`posts/${postId}`));
  if (post) {
    await assertCanManagePost(context, post, userId);
    await removePost(context, postId);
  }
};

export const removeCommunityPosts = (context, communityId) =>
  forEachSnapshot(
    context.db.collection('posts').where('communityId', '==', communityId),
    ({id}) => removePost(context, id),
  );
