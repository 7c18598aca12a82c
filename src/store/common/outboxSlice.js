import {createSlice} from '@reduxjs/toolkit';

/** A read-only copy of the outbox's jobs, for rendering. */
const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [],
  reducers: {jobsChanged: (_, {payload: jobs}) => jobs},
});

export const {jobsChanged} = outboxSlice.actions;
export const selectJobs = state => state.outbox;

export const retryJob =
  jobId =>
  (dispatch, getState, {outbox}) =>
    outbox.retryJob(jobId);

export const removeJob =
  jobId =>
  (dispatch, getState, {outbox}) =>
    outbox.removeJob(jobId);

export default outboxSlice;
