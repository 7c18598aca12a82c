import {useNavigation} from '@react-navigation/native';
import {ROUTES} from '../../navigation/routes';
import {getNearbyPosts} from '../../store/neighborhood/nearbyPostEndpoints';
import {usePostList} from '../feed/usePostLists';
import {useArea} from './useArea';

export const useNearbyPosts = (center, radiusKm) =>
  usePostList(getNearbyPosts, {center, radiusKm});

/** Returns the function that opens the composer, or null without an area. */
export const useOpenNearbyComposer = () => {
  const navigation = useNavigation();
  const {center} = useArea();
  return (
    center &&
    (() =>
      navigation.navigate(ROUTES.COMPOSE_POST, {
        scope: 'neighborhood',
        location: center,
      }))
  );
};
