import {useNavigation} from '@react-navigation/native';
import {ROUTES} from '../../navigation/routes';

export const useOpenProfile = userId => {
  const navigation = useNavigation();
  return () => navigation.navigate(ROUTES.USER_PROFILE, {userId});
};
