import {onDocumentCreated} from 'firebase-functions/firestore';
import {
  commentIdSchema,
  createCommentSchema,
  createPostSchema,
  createStorySchema,
  postIdSchema,
  setPostLikeSchema,
  storyIdSchema,
  updatePostSchema,
} from '../../shared/feed.js';
import {DAY_MS, HOUR_MS} from '../../shared/time.js';
import {createComment, deleteComment} from '../domain/feed/comments.js';
import {setPostLike} from '../domain/feed/likes.js';
import {createPost, deletePost, updatePost} from '../domain/feed/posts.js';
import {
  retryClassifications,
  runClassificationJob,
} from '../domain/feed/sensitiveMedia.js';
import {
  createStory,
  deleteExpiredStories,
  deleteStory,
} from '../domain/feed/stories.js';
import {runFanOutJob} from '../domain/feed/timelines.js';
import {deleteFeedData} from '../domain/feed/userData.js';

const CLASSIFIER_OPTIONS = {memory: '1GiB', concurrency: 1};

const createOperation = (schema, handler, maxCount, windowMs = HOUR_MS) => ({
  schema,
  handler,
  rateLimit: {maxCount, windowMs},
});

export default {
  operations: {
    createPost: createOperation(createPostSchema, createPost, 120),
    updatePost: createOperation(updatePostSchema, updatePost, 120),
    deletePost: createOperation(postIdSchema, deletePost, 1000),
    setPostLike: createOperation(setPostLikeSchema, setPostLike, 1000),
    createComment: createOperation(createCommentSchema, createComment, 300),
    deleteComment: createOperation(commentIdSchema, deleteComment, 1000),
    createStory: createOperation(createStorySchema, createStory, 50, DAY_MS),
    deleteStory: createOperation(storyIdSchema, deleteStory, 1000),
  },
  schedules: {
    deleteExpiredStories: {
      schedule: 'every 5 minutes',
      handler: deleteExpiredStories,
    },
    retryClassifications: {
      schedule: 'every 5 minutes',
      handler: retryClassifications,
      options: CLASSIFIER_OPTIONS,
    },
  },
  createFunctions: getContext => ({
    classifyMedia: onDocumentCreated(
      {document: 'classificationJobs/{jobId}', ...CLASSIFIER_OPTIONS},
      ({params}) => runClassificationJob(getContext(), params.jobId),
    ),
    fanOutPublication: onDocumentCreated(
      {document: 'fanOutJobs/{jobId}', retry: true, timeoutSeconds: 540},
      ({params}) => runFanOutJob(getContext(), params.jobId),
    ),
  }),
  deleteUserData: deleteFeedData,
};
