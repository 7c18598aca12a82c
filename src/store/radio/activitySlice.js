import {createSlice} from '@reduxjs/toolkit';

/** A read-only copy of the engine's and the audio session's state. */
const activitySlice = createSlice({
  name: 'radioActivity',
  initialState: {
    transmission: null,
    reception: null,
    playingClip: null,
    positionMs: 0,
    linkCountsByChannelId: {},
    // See revealFloorHolders.
    revealedTransmissionIds: [],
    availableRoutes: ['speaker', 'earpiece'],
    isInterrupted: false,
  },
  reducers: {
    activityChanged: (state, {payload: changes}) => {
      Object.assign(state, changes);
    },
  },
});

export const {activityChanged} = activitySlice.actions;
export const selectActivity = state => state.radioActivity;

export default activitySlice;
