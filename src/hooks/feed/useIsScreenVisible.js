import {useIsFocused} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {selectIsForeground} from '../../store/common/shellSlice';

export const useIsScreenVisible = () => {
  const isForeground = useSelector(selectIsForeground);
  return useIsFocused() && isForeground;
};
