import {createAction, createSlice} from '@reduxjs/toolkit';
import * as v from 'valibot';

export const radioSettingsSchema = v.object({
  isRadioOn: v.fallback(v.boolean(), true),
  isAllMuted: v.fallback(v.boolean(), false),
  activeChannelId: v.fallback(v.nullable(v.string()), null),
  // An unavailable route means the speaker, so the default follows a headset.
  route: v.fallback(
    v.picklist(['speaker', 'earpiece', 'bluetooth']),
    'bluetooth',
  ),
  playbackRate: v.fallback(v.picklist([1, 1.5, 2]), 1),
  facingMode: v.fallback(v.picklist(['user', 'environment']), 'user'),
  audioByChannelId: v.fallback(
    v.record(
      v.string(),
      v.object({
        isMuted: v.boolean(),
        volume: v.pipe(v.number(), v.gtValue(0), v.maxValue(1)),
      }),
    ),
    {},
  ),
});

export const DEFAULT_CHANNEL_AUDIO = {isMuted: false, volume: 1};

export const channelLeft = createAction('radio/channelLeft');

const radioSettingsSlice = createSlice({
  name: 'radioSettings',
  initialState: {
    ...v.getFallbacks(radioSettingsSchema),
    // The camera is on for one channel at most, and off after a restart.
    cameraChannelId: null,
  },
  reducers: {
    radioSettingsChanged: (state, {payload: changes}) => {
      Object.assign(state, changes);
    },
    channelAudioChanged: (state, {payload: {channelId, ...changes}}) => {
      state.audioByChannelId[channelId] = {
        ...DEFAULT_CHANNEL_AUDIO,
        ...state.audioByChannelId[channelId],
        ...changes,
      };
    },
  },
  extraReducers: builder =>
    builder.addCase(channelLeft, (state, {payload: channelId}) => {
      delete state.audioByChannelId[channelId];
    }),
});

export const {radioSettingsChanged, channelAudioChanged} =
  radioSettingsSlice.actions;
export const selectRadioSettings = state => state.radioSettings;

export default radioSettingsSlice;
