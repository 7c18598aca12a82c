import {createSlice} from '@reduxjs/toolkit';

/**
 * Lists what uses the speaker or microphone besides the radio, which pauses
 * while the list is not empty. A holder is `{id, kind}`, where kind is `media`,
 * `recording`, `call` or `live`. The last two also have `title` for the ongoing
 * notification, `route` and `keepsScreenOn`.
 */
const audioFocusSlice = createSlice({
  name: 'audioFocus',
  initialState: [],
  reducers: {
    audioFocusRequested: (holders, {payload: holder}) => [
      ...holders.filter(({id}) => id !== holder.id),
      holder,
    ],
    audioFocusReleased: (holders, {payload: holderId}) =>
      holders.filter(({id}) => id !== holderId),
  },
});

export const {audioFocusRequested, audioFocusReleased} =
  audioFocusSlice.actions;
export const selectAudioFocusHolders = state => state.audioFocus;

export default audioFocusSlice;
