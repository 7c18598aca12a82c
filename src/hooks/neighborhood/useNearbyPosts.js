import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {getDistanceKm} from '../../../functions/shared/geo';
import {ROUTES} from '../../navigation/routes';
import {getNearbyPosts} from '../../store/neighborhood/nearbyPostEndpoints';
import {useBlockerIds} from '../auth/useBlockerIds';
import {usePostList} from '../feed/usePostLists';
import {useArea} from './useArea';

export const useNearbyPosts = (center, radiusKm) => {
  const source = usePostList(getNearbyPosts, {center, radiusKm});
  const blockerIds = useBlockerIds();
  // The page that is shown offline can have been fetched for another center.
  const data = useMemo(
    () =>
      source.data?.filter(
        post =>
          getDistanceKm(center, post) <= radiusKm &&
          !blockerIds.has(post.authorId),
      ),
    [blockerIds, center, radiusKm, source.data],
  );
  return {...source, data};
};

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
