import {splitIntoChunks} from '../../functions/shared/arrays';
import {MAX_DISJUNCTION_COUNT} from '../../functions/shared/documents';
import {getCoveringCells, getDistanceKm} from '../../functions/shared/geo';

const MIN_ITEM_COUNT = 5;
const MAX_ROUND_COUNT = 6;

const getCursor = ({createdAt, id}) => ({timeMs: createdAt, id});

/** Orders cursors like the query: time descending, then id descending. */
const compareCursors = (a, b) =>
  b.timeMs - a.timeMs || Number(a.id < b.id) - Number(a.id > b.id);

/**
 * Merges one page of each group. A group with more pages can hold unseen items
 * after its cursor, so the merged page ends at the first of those cursors.
 */
const mergePages = pages => {
  const [nextCursor = null] = pages
    .flatMap(page => page.nextCursor ?? [])
    .sort(compareCursors);
  const items = pages
    .flatMap(page => page.items)
    .filter(
      item => !nextCursor || compareCursors(getCursor(item), nextCursor) <= 0,
    )
    .sort((a, b) => compareCursors(getCursor(a), getCursor(b)));
  return {items, nextCursor};
};

/**
 * Returns the next `{items, nextCursor}` within radiusKm of center, newest first.
 * fetchCellPage(cells, cursor) reads one page of the posts in those cells. The
 * page can be empty although nextCursor is set.
 */
export const fetchNearbyPage = async (
  fetchCellPage,
  {center, radiusKm, cursor},
) => {
  const cellGroups = splitIntoChunks(
    getCoveringCells(center, radiusKm),
    MAX_DISJUNCTION_COUNT,
  );
  const items = [];
  let nextCursor = cursor;
  let roundCount = 0;
  do {
    const roundCursor = nextCursor;
    const page = mergePages(
      await Promise.all(
        cellGroups.map(cells => fetchCellPage(cells, roundCursor)),
      ),
    );
    items.push(
      ...page.items.filter(item => getDistanceKm(center, item) <= radiusKm),
    );
    nextCursor = page.nextCursor;
    roundCount += 1;
  } while (
    nextCursor &&
    items.length < MIN_ITEM_COUNT &&
    roundCount < MAX_ROUND_COUNT
  );
  return {items, nextCursor};
};
