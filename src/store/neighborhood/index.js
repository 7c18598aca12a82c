import areaSlice, {areaSchema} from './areaSlice';

export default {
  slices: [areaSlice],
  persistedSlices: [{slice: areaSlice, schema: areaSchema}],
};
