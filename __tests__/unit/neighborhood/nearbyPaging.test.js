import fc from 'fast-check';
import {getDistanceKm, getGeohash5} from '../../../functions/shared/geo';
import {fetchNearbyPage} from '../../../src/utils/nearbyPaging';
import {coordinatesArbitrary, movePoint} from '../../support/geo';

// Few distinct times, so that many posts share one.
const postArbitrary = fc.record({
  distanceM: fc.integer({min: 0, max: 14000}),
  bearing: fc.integer({min: 0, max: 359}),
  createdAt: fc.integer({min: 0, max: 20}),
});

const createSortedPosts = (center, descriptions) =>
  descriptions
    .map(({distanceM, bearing, createdAt}, index) => {
      const point = movePoint(center, distanceM / 1000, bearing);
      return {...point, id: `p${index}`, createdAt, cell: getGeohash5(point)};
    })
    .sort((a, b) => b.createdAt - a.createdAt || (a.id < b.id ? 1 : -1));

const isAfterCursor = ({createdAt, id}, cursor) =>
  !cursor ||
  createdAt < cursor.timeMs ||
  (createdAt === cursor.timeMs && id < cursor.id);

const createCellReader = (posts, pageSize) => async (cells, cursor) => {
  if (cells.length > 30) {
    throw new Error(`An "in" filter has ${cells.length} values`);
  }
  const items = posts
    .filter(post => cells.includes(post.cell) && isAfterCursor(post, cursor))
    .slice(0, pageSize);
  const last = items[pageSize - 1];
  return {
    items,
    nextCursor: last ? {timeMs: last.createdAt, id: last.id} : null,
  };
};

const readAllPages = async (fetchCellPage, area) => {
  const items = [];
  let cursor = null;
  do {
    const page = await fetchNearbyPage(fetchCellPage, {...area, cursor});
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
};

test('pages through exactly the posts of a brute-force distance filter', async () => {
  const property = fc.asyncProperty(
    coordinatesArbitrary,
    fc.constantFrom(1, 5, 10),
    fc.array(postArbitrary, {maxLength: 120, size: 'max'}),
    fc.integer({min: 1, max: 10}),
    async (center, radiusKm, descriptions, pageSize) => {
      const posts = createSortedPosts(center, descriptions);

      const items = await readAllPages(createCellReader(posts, pageSize), {
        center,
        radiusKm,
      });

      expect(items).toEqual(
        posts.filter(post => getDistanceKm(center, post) <= radiusKm),
      );
    },
  );

  await fc.assert(property, {seed: 11, numRuns: 150});
});
