import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {getBlockerIds, getBlocks} from '../auth/userEndpoints';
import {selectJobs} from '../common/outboxSlice';

const selectQueuedBlockIds = createSelector(
  [selectJobs],
  jobs =>
    jobs
      .filter(
        ({type, payload}) =>
          type === 'reportContent' && payload.targetType === 'user',
      )
      .map(({payload}) => payload.targetId),
  // Unrelated jobs change with every progress event of an upload.
  {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

/** Includes the accounts that a report in the outbox is about to block. */
export const selectBlockedUserIds = createSelector(
  [getBlocks.select(), selectQueuedBlockIds],
  ({data}, queuedIds) =>
    new Set([...(data?.value ?? []).map(({id}) => id), ...queuedIds]),
);

export const selectBlockerIds = createSelector(
  [getBlockerIds.select()],
  ({data}) => new Set(data?.value),
);
