import {useNavigation} from '@react-navigation/native';
import {useOpenNearbyComposer} from '../../hooks/neighborhood/useNearbyPosts';
import {ROUTES} from '../../navigation/routes';
import IconButton from '../common/IconButton';

const NearbyHeaderActions = () => {
  const navigation = useNavigation();
  const openComposer = useOpenNearbyComposer();
  return (
    <>
      <IconButton
        icon="map-marker-radius-outline"
        label="Change area"
        onPress={() => navigation.navigate(ROUTES.CHOOSE_AREA)}
      />
      {openComposer && (
        <IconButton
          icon="square-edit-outline"
          label="New post"
          onPress={openComposer}
        />
      )}
    </>
  );
};

export default NearbyHeaderActions;
