import {useDispatch, useSelector} from 'react-redux';
import {
  categoryToggled,
  permissionPromptDismissed,
  selectDisabledCategories,
  selectIsPermissionPromptDismissed,
} from '../../store/notifications/notificationsSlice';

export const useNotificationSettings = () => {
  const dispatch = useDispatch();
  return {
    disabledCategories: useSelector(selectDisabledCategories),
    isPromptDismissed: useSelector(selectIsPermissionPromptDismissed),
    setCategoryEnabled: (category, isEnabled) =>
      dispatch(categoryToggled({category, isEnabled})),
    dismissPrompt: () => dispatch(permissionPromptDismissed()),
  };
};
