import {createSlice, original} from '@reduxjs/toolkit';
import * as v from 'valibot';

export const MAX_DRAFT_COUNT = 200;
export const MAX_DRAFT_LENGTH = 50000;
export const MAX_TOTAL_DRAFT_LENGTH = 250000;

const CHAT_KEY_PREFIX = 'chat/';

export const chatDraftSchema = v.fallback(v.string(), '');

export const getChatDraftKey = chatId => CHAT_KEY_PREFIX + chatId;

export const getDraftLength = draft => JSON.stringify(draft).length;

/** textsByChatId is the earlier format, which held only the drafts of chats. */
export const persistedDraftsSchema = v.pipe(
  v.object({
    entries: v.optional(
      v.array(v.tuple([v.string(), v.nonOptional(v.unknown())])),
    ),
    textsByChatId: v.optional(v.record(v.string(), v.string()), {}),
  }),
  v.transform(({entries, textsByChatId}) => ({
    entries:
      entries ??
      Object.entries(textsByChatId).map(([chatId, text]) => [
        getChatDraftKey(chatId),
        text,
      ]),
  })),
);

/**
 * Evicts the oldest drafts, whose post or stream may no longer exist. The draft
 * of a chat stays, because the chat list shows it until the user removes it.
 */
const applyLimits = entries => {
  let draftCount = 0;
  let totalLength = 0;
  return entries.filter(([key, draft]) => {
    if (key.startsWith(CHAT_KEY_PREFIX)) {
      return true;
    }
    draftCount += 1;
    totalLength += getDraftLength(draft);
    return (
      draftCount <= MAX_DRAFT_COUNT && totalLength <= MAX_TOTAL_DRAFT_LENGTH
    );
  });
};

/** entries holds `[key, draft]` pairs, the most recently changed first. */
const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {entries: []},
  reducers: {
    /** draft is any JSON value. null removes it. */
    draftChanged: (state, {payload: {key, draft}}) => {
      const otherEntries = original(state).entries.filter(
        ([otherKey]) => otherKey !== key,
      );
      if (draft !== null) {
        state.entries = applyLimits([[key, draft], ...otherEntries]);
      } else if (otherEntries.length < state.entries.length) {
        state.entries = otherEntries;
      }
    },
  },
  selectors: {
    selectDraft: ({entries}, key) =>
      entries.find(([entryKey]) => entryKey === key)?.[1] ?? null,
  },
});

export const {draftChanged} = draftsSlice.actions;
export const {selectDraft} = draftsSlice.selectors;

export const selectChatDraft = (state, chatId) =>
  v.parse(chatDraftSchema, selectDraft(state, getChatDraftKey(chatId))).trim();

export default draftsSlice;
