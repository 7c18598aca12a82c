import {collection, query, where} from 'firebase/firestore';
import {fetchNearbyPage} from '../utils/nearbyPaging';
import {fetchPage} from './common/reads';

export const createNearbyPostRepository = ({db}) => {
  // Only neighborhood posts have a geohash5.
  const fetchCellPage = (cells, cursor) =>
    fetchPage(query(collection(db, 'posts'), where('geohash5', 'in', cells)), {
      cursor,
    });

  return {
    fetchNearbyPosts: (area, cursor) =>
      fetchNearbyPage(fetchCellPage, {...area, cursor}),
  };
};
