import {createNearbyPostRepository} from '../../repositories/nearbyPosts';
import {createProProfileRepository} from '../../repositories/proProfiles';
import areaSlice, {areaSchema} from './areaSlice';

export default {
  slices: [areaSlice],
  persistedSlices: [{slice: areaSlice, schema: areaSchema}],
  repositories: {
    nearbyPosts: createNearbyPostRepository,
    proProfiles: createProProfileRepository,
  },
};
