import {getStoryMedia} from '../../../shared/feed.js';
import {deleteChannelById} from '../channels/deletion.js';
import {readDocument} from '../common/documents.js';
import {purgeCommunity} from '../communities/deletion.js';
import {removeComment} from '../feed/comments.js';
import {removePost} from '../feed/posts.js';
import {setFlaggedByReports} from '../feed/sensitiveMedia.js';
import {removeStory} from '../feed/stories.js';
import {closeStream} from '../live/lifecycle.js';
import {suspendUser} from './accounts.js';

const readAccountContent = async ({id}, {db}) => {
  const profile = await readDocument(db.doc(`proProfiles/${id}`));
  return {
    authorId: id,
    ...(profile && {
      title: profile.headline,
      text: `${profile.skills.join(', ')}\n${profile.description}`.trim(),
    }),
  };
};

const TARGET_TYPES = {
  post: {
    getPath: ({targetId}) => `posts/${targetId}`,
    getContent: ({authorId, text, media}) => ({authorId, text, media}),
    removeTarget: (context, {targetId}) => removePost(context, targetId),
    hasMedia: true,
  },
  comment: {
    getPath: ({targetId, parentId}) => `posts/${parentId}/comments/${targetId}`,
    getContent: ({authorId, text}) => ({authorId, text}),
    removeTarget: (context, {targetId, parentId}) =>
      removeComment(context, parentId, targetId),
  },
  story: {
    getPath: ({targetId}) => `stories/${targetId}`,
    getContent: story => ({
      authorId: story.authorId,
      media: [getStoryMedia(story)],
    }),
    removeTarget: (context, {targetId}) => removeStory(context, targetId),
    hasMedia: true,
  },
  channel: {
    getPath: ({targetId}) => `channels/${targetId}`,
    getContent: ({ownerId, name, org}) => ({
      authorId: ownerId,
      title: name,
      text: org,
    }),
    removeTarget: (context, {targetId}) => deleteChannelById(context, targetId),
  },
  community: {
    getPath: ({targetId}) => `communities/${targetId}`,
    getContent: ({ownerId, name, description}) => ({
      authorId: ownerId,
      title: name,
      text: description,
    }),
    removeTarget: (context, {targetId}) => purgeCommunity(context, targetId),
  },
  stream: {
    getPath: ({targetId}) => `liveStreams/${targetId}`,
    getContent: ({hostId, title}) => ({authorId: hostId, title}),
    removeTarget: (context, {targetId}) => closeStream(context, targetId),
  },
  user: {
    getPath: ({targetId}) => `users/${targetId}`,
    getContent: readAccountContent,
    removeTarget: (context, {targetId}) => suspendUser(context, targetId),
  },
};

/** Returns `{authorId, title, text, media}`, or null if target does not exist. */
export const readTargetContent = async (context, target) => {
  const {getPath, getContent} = TARGET_TYPES[target.targetType];
  const document = await readDocument(context.db.doc(getPath(target)));
  return (
    document && {
      title: null,
      text: null,
      media: [],
      ...(await getContent(document, context)),
    }
  );
};

export const removeTarget = (context, target) =>
  TARGET_TYPES[target.targetType].removeTarget(context, target);

export const setTargetFlagged = async (context, target, isFlagged) => {
  const {getPath, hasMedia} = TARGET_TYPES[target.targetType];
  if (hasMedia) {
    await setFlaggedByReports(context, getPath(target), isFlagged);
  }
};
