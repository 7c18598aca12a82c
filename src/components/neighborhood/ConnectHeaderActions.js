import {useNavigation} from '@react-navigation/native';
import {ROUTES} from '../../navigation/routes';
import IconButton from '../common/IconButton';

const ConnectHeaderActions = () => {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="briefcase-edit-outline"
      label="My professional profile"
      onPress={() => navigation.navigate(ROUTES.PRO_PROFILE_EDITOR)}
    />
  );
};

export default ConnectHeaderActions;
