import {Timestamp} from 'firebase-admin/firestore';
import {STORY_LIFETIME_MS} from '../../../shared/feed.js';
import {forEachSnapshot, readDocument} from '../common/documents.js';
import {assertCanPublish} from '../moderation/publishing.js';
import {
  assertAuthor,
  createPublication,
  removePublication,
} from './publications.js';

export const createStory = async (context, userId, input) => {
  const {storyId, media, isSensitive} = input;
  await assertCanPublish(context, userId);
  await createPublication(context, userId, {
    reference: context.db.doc(`stories/${storyId}`),
    fields: {
      expiresAt: Timestamp.fromMillis(context.clock.now() + STORY_LIFETIME_MS),
    },
    media,
    isSensitive,
  });
};

/** Deletes a story without a permission check. Idempotent. */
export const removeStory = (context, storyId) =>
  removePublication(context, context.db.doc(`stories/${storyId}`));

export const deleteStory = async (context, userId, {storyId}) => {
  const story = await readDocument(context.db.doc(`stories/${storyId}`));
  if (story) {
    assertAuthor(story, userId);
    await removeStory(context, storyId);
  }
};

export const deleteExpiredStories = context =>
  forEachSnapshot(
    context.db
      .collection('stories')
      .where('expiresAt', '<=', new Date(context.clock.now())),
    ({id}) => removeStory(context, id),
  );
