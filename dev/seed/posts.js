import {randomUUID} from 'node:crypto';
import {createDemoAudio} from './audio.js';
import {createDemoPicture, createDemoVideo} from './pictures.js';

const uploadMedia = async (user, type, {body, contentType, ...fields}) => ({
  ...fields,
  type,
  url: await user.upload(body, contentType),
});

/** The upload functions return an item for the `media` of a post or story. */
export const uploadPicture = async (user, options) =>
  uploadMedia(user, 'image', await createDemoPicture(options));

export const uploadAudio = (user, options) =>
  uploadMedia(user, 'audio', createDemoAudio(options));

export const uploadVideo = async user => {
  const {poster, ...video} = await createDemoVideo();
  const posterUrl = await user.upload(poster.body, poster.contentType);
  return uploadMedia(user, 'video', {...video, posterUrl});
};

const callWithAcceptedRules = async (user, name, input) => {
  await user.call('acceptCommunityRules');
  await user.call(name, input);
};

/** The publish functions return the id of the new document. */
export const publishPost = async (user, fields) => {
  const postId = randomUUID();
  await callWithAcceptedRules(user, 'createPost', {
    postId,
    scope: 'status',
    ...fields,
  });
  return postId;
};

export const publishComment = async (user, postId, text) => {
  const commentId = randomUUID();
  await callWithAcceptedRules(user, 'createComment', {postId, commentId, text});
  return commentId;
};

export const publishStory = async (user, fields) => {
  const storyId = randomUUID();
  await callWithAcceptedRules(user, 'createStory', {storyId, ...fields});
  return storyId;
};
