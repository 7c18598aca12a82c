import {createSlice} from '@reduxjs/toolkit';
import * as v from 'valibot';

export const persistedDraftsSchema = v.object({
  textsByChatId: v.record(v.string(), v.string()),
});

const draftsSlice = createSlice({
  name: 'chatDrafts',
  initialState: {textsByChatId: {}},
  reducers: {
    draftChanged: ({textsByChatId}, {payload: {chatId, text}}) => {
      if (text.trim()) {
        textsByChatId[chatId] = text;
      } else {
        delete textsByChatId[chatId];
      }
    },
  },
  selectors: {
    selectDraft: (state, chatId) => state.textsByChatId[chatId] ?? '',
  },
});

export const {draftChanged} = draftsSlice.actions;
export const {selectDraft} = draftsSlice.selectors;

export default draftsSlice;
