import fc from 'fast-check';
import {
  getCoveringCells,
  getDistanceKm,
  getGeohash5,
  roundCoordinates,
} from '../../../functions/shared/geo';
import {formatDistance} from '../../../src/utils/distance';
import {coordinatesArbitrary, movePoint} from '../../support/geo';

const PROPERTY_OPTIONS = {seed: 5, numRuns: 1000};

test('covers every point of the circle', () => {
  const property = fc.property(
    coordinatesArbitrary,
    fc.constantFrom(1, 5, 10),
    fc.constantFrom(0, 0.5, 0.9, 1),
    fc.integer({min: 0, max: 359}),
    (center, radiusKm, fraction, bearing) => {
      const point = movePoint(center, radiusKm * fraction, bearing);

      expect(getCoveringCells(center, radiusKm)).toContain(getGeohash5(point));
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

test('covers both sides of the antimeridian', () => {
  const cells = getCoveringCells({lat: -16.8, lng: 179.999}, 1);

  expect(cells).toContain(getGeohash5({lat: -16.8, lng: -179.999}));
});

test('returns one cell for a circle inside it', () => {
  expect(getCoveringCells({lat: 0.022, lng: 0.022}, 1)).toEqual(['s0000']);
});

test('moves a rounded point by less than 110 m', () => {
  const property = fc.property(coordinatesArbitrary, point => {
    expect(getDistanceKm(point, roundCoordinates(point))).toBeLessThan(0.11);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('leaves rounded coordinates unchanged', () => {
  const property = fc.property(coordinatesArbitrary, point => {
    const rounded = roundCoordinates(point);

    expect(roundCoordinates(rounded)).toEqual(rounded);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('widens the longitude step at high latitudes', () => {
  expect(roundCoordinates({lat: 78.22321, lng: 15.62672})).toEqual({
    lat: 78.223,
    lng: 15.625,
  });
});

test.each([
  [0.02, 'Nearby'],
  [0.43, '400\u00a0m away'],
  [0.96, '1\u00a0km away'],
  [3.24, '3.2\u00a0km away'],
  [41.6, '42\u00a0km away'],
])('formats %d km as "%s"', (distanceKm, expected) => {
  expect(formatDistance(distanceKm)).toBe(expected);
});
