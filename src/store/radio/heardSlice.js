import {createSlice} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {MAX_CLIP_COUNT} from '../../../functions/shared/radio';
import {channelLeft} from './radioSettingsSlice';

// Speech that was heard live has an id here before its clip exists.
const MAX_HEARD_ID_COUNT = 2 * MAX_CLIP_COUNT;
const NO_IDS = [];

export const heardSchema = v.object({
  idsByChannelId: v.record(v.string(), v.array(v.string())),
});

/** The latest transmissions that were heard whole, live or as a clip. */
const heardSlice = createSlice({
  name: 'heardTransmissions',
  initialState: {idsByChannelId: {}},
  reducers: {
    transmissionsHeard: (state, {payload: {channelId, transmissionIds}}) => {
      const ids = new Set([
        ...(state.idsByChannelId[channelId] ?? []),
        ...transmissionIds,
      ]);
      state.idsByChannelId[channelId] = [...ids].slice(-MAX_HEARD_ID_COUNT);
    },
  },
  extraReducers: builder =>
    builder.addCase(channelLeft, (state, {payload: channelId}) => {
      delete state.idsByChannelId[channelId];
    }),
  selectors: {
    selectHeardIds: (state, channelId) =>
      state.idsByChannelId[channelId] ?? NO_IDS,
  },
});

export const {transmissionsHeard} = heardSlice.actions;
export const {selectHeardIds} = heardSlice.selectors;

export default heardSlice;
