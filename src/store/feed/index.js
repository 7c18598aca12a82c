import {createPublicationHandler} from '../../outbox/handlers/publication';
import {createPostRepository} from '../../repositories/posts';
import {createStoryRepository} from '../../repositories/stories';
import {createTimelineRepository} from '../../repositories/timeline';
import {createEmitter} from '../../utils/emitter';
import {observeState} from '../common/observers';
import {refetchPostLists} from './postEndpoints';
import {selectPublicationJobs} from './publicationJobs';
import {PUBLICATION_JOB_TYPE} from './publishing';

const refetchAfterPublishing = store =>
  observeState(
    store,
    state => selectPublicationJobs(state).length,
    (jobCount, previousJobCount) =>
      jobCount < previousJobCount && store.dispatch(refetchPostLists()),
  );

export default {
  repositories: {
    posts: createPostRepository,
    stories: createStoryRepository,
    timeline: createTimelineRepository,
  },
  dependencies: {publishedPosts: createEmitter},
  jobHandlers: {[PUBLICATION_JOB_TYPE]: createPublicationHandler},
  tasks: [refetchAfterPublishing],
};
