import {useNavigation} from '@react-navigation/native';
import {ROUTES} from '../../navigation/routes';
import IconButton from '../common/IconButton';

const NewChatButton = () => {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="square-edit-outline"
      label="New chat"
      onPress={() => navigation.navigate(ROUTES.NEW_CHAT)}
    />
  );
};

export default NewChatButton;
