import * as v from 'valibot';
import {mediaUrlSchema, waveformSchema} from './media.js';
import {
  coordinatesSchema,
  createIntegerSchema,
  createTextSchema,
  idSchema,
  submittedAtMsSchema,
} from './schemas.js';
import {DAY_MS} from './time.js';

export const MAX_PHOTO_COUNT = 4;
export const STORY_LIFETIME_MS = DAY_MS;

/** The text of a post is optional if hasMedia. */
export const createPostFormSchema = hasMedia =>
  v.object({
    text: createTextSchema({
      maxLength: 2000,
      requiredMessage: hasMedia
        ? undefined
        : 'Write something or add an attachment.',
      isMultiline: true,
    }),
  });

export const hasPostContent = ({text, media}) =>
  v.is(createPostFormSchema(media.length > 0), {text});

const durationSchema = createIntegerSchema(0, DAY_MS);
const visualEntries = {
  url: mediaUrlSchema,
  width: createIntegerSchema(1, 20000),
  height: createIntegerSchema(1, 20000),
};
const imageSchema = v.object({type: v.literal('image'), ...visualEntries});
const videoSchema = v.object({
  type: v.literal('video'),
  ...visualEntries,
  posterUrl: mediaUrlSchema,
  durationMs: durationSchema,
});
const audioSchema = v.object({
  type: v.literal('audio'),
  url: mediaUrlSchema,
  durationMs: durationSchema,
  waveform: waveformSchema,
});
const photosSchema = v.pipe(v.array(imageSchema), v.maxLength(MAX_PHOTO_COUNT));
const isSensitiveSchema = v.optional(v.boolean(), false);

export const postIdSchema = v.object({postId: idSchema});

export const updatePostSchema = v.object({
  postId: idSchema,
  text: v.optional(createPostFormSchema(true).entries.text, ''),
  isSensitive: isSensitiveSchema,
});

const postEntries = {
  ...updatePostSchema.entries,
  media: v.optional(
    v.union([
      photosSchema,
      v.strictTuple([videoSchema]),
      v.strictTuple([audioSchema]),
    ]),
    [],
  ),
};

export const createPostSchema = v.pipe(
  v.variant('scope', [
    v.object({...postEntries, scope: v.literal('status')}),
    v.object({
      ...postEntries,
      scope: v.literal('community'),
      communityId: idSchema,
    }),
    v.object({
      ...postEntries,
      scope: v.literal('neighborhood'),
      location: coordinatesSchema,
      media: v.optional(photosSchema, []),
    }),
  ]),
  v.check(hasPostContent),
);

export const setPostLikeSchema = v.object({
  postId: idSchema,
  isLiked: v.boolean(),
});

export const commentIdSchema = v.object({
  postId: idSchema,
  commentId: idSchema,
});

export const commentFormSchema = v.object({
  text: createTextSchema({
    maxLength: 1000,
    requiredMessage: 'Write a comment first.',
    isMultiline: true,
  }),
});

export const createCommentSchema = v.object({
  ...commentIdSchema.entries,
  ...commentFormSchema.entries,
  submittedAtMs: submittedAtMsSchema,
});

export const storyIdSchema = v.object({storyId: idSchema});

export const createStorySchema = v.object({
  storyId: idSchema,
  media: v.strictTuple([v.variant('type', [imageSchema, videoSchema])]),
  isSensitive: isSensitiveSchema,
});

/** Returns the media fields of story in the shape of an item of `post.media`. */
export const getStoryMedia = ({
  id,
  authorId,
  createdAt,
  expiresAt,
  mediaUrl,
  ...fields
}) => ({...fields, url: mediaUrl});

/** Returns the URL of a photo, or of the poster frame of a video. */
export const getStillImageUrl = ({url, posterUrl}) => posterUrl ?? url;
