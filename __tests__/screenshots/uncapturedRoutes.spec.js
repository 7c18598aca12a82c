import {ROUTES, TABS} from '../../src/navigation/routes.js';
import {expect, readCapturedRoutes, test} from '../support/screenshots.js';

// Files run in alphabetical order, so this one follows every capture.
test('every route has a screenshot', async () => {
  const capturedNames = [ROUTES.TABS, ...(await readCapturedRoutes())];

  const uncapturedNames = [TABS, ROUTES]
    .flatMap(Object.values)
    .filter(name => !capturedNames.includes(name));

  expect(uncapturedNames).toEqual([]);
});
