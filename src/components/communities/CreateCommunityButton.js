import {useNavigation} from '@react-navigation/native';
import {ROUTES} from '../../navigation/routes';
import IconButton from '../common/IconButton';

const CreateCommunityButton = () => {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="plus"
      label="New community"
      onPress={() => navigation.navigate(ROUTES.COMMUNITY_EDITOR)}
    />
  );
};

export default CreateCommunityButton;
