import {createSelector, createSlice} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {MAX_HIDDEN_TARGET_COUNT} from '../../../functions/shared/moderation';
import {createId} from '../../utils/ids';

export const reportedTargetsSchema = v.object({keys: v.array(v.string())});

export const getTargetKey = ({targetType, targetId}) =>
  `${targetType}:${targetId}`;

/** The targets that the user has reported on any phone, newest first. */
const reportedTargetsSlice = createSlice({
  name: 'reportedTargets',
  initialState: {keys: []},
  reducers: {
    targetsReported: (state, {payload: targets}) => {
      const knownKeys = new Set(state.keys);
      const newKeys = targets
        .map(getTargetKey)
        .filter(key => !knownKeys.has(key));
      if (newKeys.length > 0) {
        state.keys = [...newKeys, ...knownKeys].slice(
          0,
          MAX_HIDDEN_TARGET_COUNT,
        );
      }
    },
  },
  selectors: {
    selectReportedKeys: createSelector(
      state => state.keys,
      keys => new Set(keys),
    ),
  },
});

export const {targetsReported} = reportedTargetsSlice.actions;
export const {selectReportedKeys} = reportedTargetsSlice.selectors;

/** Queues the report and hides its target, also while offline. */
export const submitReport =
  report =>
  async (dispatch, getState, {outbox}) => {
    await outbox.enqueueJob({
      type: 'reportContent',
      payload: {...report, requestId: createId()},
    });
    dispatch(targetsReported([report]));
  };

export default reportedTargetsSlice;
