import {createSlice} from '@reduxjs/toolkit';
import * as v from 'valibot';

export const settingsSchema = v.object({
  theme: v.fallback(v.picklist(['dark', 'light', 'system']), 'dark'),
  isLeftHanded: v.fallback(v.boolean(), false),
  talkMode: v.fallback(v.picklist(['hold', 'tap']), 'hold'),
});

/** Settings of the phone rather than of an account. They outlast sign-out. */
const settingsSlice = createSlice({
  name: 'settings',
  initialState: v.getFallbacks(settingsSchema),
  reducers: {
    settingsChanged: (state, {payload}) => ({...state, ...payload}),
  },
});

export const {settingsChanged} = settingsSlice.actions;
export const selectSettings = state => state.settings;

export default settingsSlice;
