import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useDispatch} from 'react-redux';
import {
  linkBlurred,
  linkFocused,
} from '../../store/notifications/notificationsSlice';

/** Cancels and skips notifications for link while the screen is visible. */
export const useSuppressNotifications = link => {
  const dispatch = useDispatch();
  useFocusEffect(
    useCallback(() => {
      dispatch(linkFocused(link));
      return () => {
        dispatch(linkBlurred(link));
      };
    }, [dispatch, link]),
  );
};
