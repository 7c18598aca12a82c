import {useNavigation} from '@react-navigation/native';
import {ROUTES} from '../../navigation/routes';
import IconButton from '../common/IconButton';

const FeedHeaderActions = () => {
  const navigation = useNavigation();
  return (
    <>
      <IconButton
        icon="account-search-outline"
        label="Find people"
        onPress={() => navigation.navigate(ROUTES.PEOPLE_SEARCH)}
      />
      <IconButton
        icon="square-edit-outline"
        label="New post"
        onPress={() =>
          navigation.navigate(ROUTES.COMPOSE_POST, {scope: 'status'})
        }
      />
    </>
  );
};

export default FeedHeaderActions;
