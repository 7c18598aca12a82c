import {createSlice} from '@reduxjs/toolkit';
import * as v from 'valibot';

/** Every category except `sos` and `sosUpdates`, which cannot be switched off. */
const optionalCategorySchema = v.picklist([
  'channels',
  'chats',
  'calls',
  'feed',
  'live',
]);

export const notificationsSchema = v.object({
  disabledCategories: v.array(optionalCategorySchema),
  isPermissionPromptDismissed: v.boolean(),
});

const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: {
    disabledCategories: [],
    isPermissionPromptDismissed: false,
    focusedLink: null,
  },
  reducers: {
    categoryToggled: (state, {payload: {category, isEnabled}}) => {
      state.disabledCategories = state.disabledCategories.filter(
        other => other !== category,
      );
      if (!isEnabled && v.is(optionalCategorySchema, category)) {
        state.disabledCategories.push(category);
      }
    },
    permissionPromptDismissed: state => {
      state.isPermissionPromptDismissed = true;
    },
    linkFocused: (state, {payload: link}) => {
      state.focusedLink = link;
    },
    linkBlurred: (state, {payload: link}) => {
      if (state.focusedLink === link) {
        state.focusedLink = null;
      }
    },
  },
  selectors: {
    selectDisabledCategories: state => state.disabledCategories,
    selectIsPermissionPromptDismissed: state =>
      state.isPermissionPromptDismissed,
    selectFocusedLink: state => state.focusedLink,
  },
});

export const {
  categoryToggled,
  permissionPromptDismissed,
  linkFocused,
  linkBlurred,
} = notificationsSlice.actions;

export const {
  selectDisabledCategories,
  selectIsPermissionPromptDismissed,
  selectFocusedLink,
} = notificationsSlice.selectors;

export default notificationsSlice;
