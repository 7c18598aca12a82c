import {createSelector} from '@reduxjs/toolkit';
import {selectJobs} from '../common/outboxSlice';
import {callPostOperation} from './postEndpoints';
import {PUBLICATION_JOB_TYPE} from './publishing';

const DELETIONS_BY_OPERATION = {
  createPost: 'deletePost',
  createStory: 'deleteStory',
};

/** Includes the jobs that delete a discarded publication. */
export const selectPublicationJobs = createSelector([selectJobs], jobs =>
  jobs.filter(({type}) => type === PUBLICATION_JOB_TYPE),
);

export const selectCreationJobs = createSelector(
  [selectPublicationJobs],
  jobs => jobs.filter(job => DELETIONS_BY_OPERATION[job.payload.operationName]),
);

/** Removes a job, and deletes what a request without a response has created. */
export const discardPublication =
  jobId =>
  async (dispatch, getState, {outbox}) => {
    const job = selectCreationJobs(getState()).find(({id}) => id === jobId);
    const removal = outbox.removeJob(jobId);
    if (job?.payload.isRequested) {
      const {postId, storyId} = job.payload.input;
      await outbox.enqueueJob({
        type: PUBLICATION_JOB_TYPE,
        payload: {
          operationName: DELETIONS_BY_OPERATION[job.payload.operationName],
          input: postId ? {postId} : {storyId},
          files: [],
        },
      });
    }
    await removal;
  };

/** Also removes the post's job, whose replay would create the post again. */
export const deletePost =
  postId =>
  async (dispatch, getState, {outbox}) => {
    await outbox.removeJob(postId);
    await dispatch(callPostOperation('deletePost', {postId}));
  };

/** Calls onPost with each post that the server creates for this phone. */
export const subscribeToPublishedPosts =
  onPost =>
  (dispatch, getState, {publishedPosts}) =>
    publishedPosts.subscribe(onPost);
