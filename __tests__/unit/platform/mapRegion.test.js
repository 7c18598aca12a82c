import {
  convertRegionToView,
  convertViewToRegion,
} from '../../../src/platform/views/mapRegion';

test('a region spans radiusM and a margin in both directions', () => {
  const region = convertViewToRegion({lat: 60, lng: 10, radiusM: 1000});

  expect(region.latitudeDelta).toBeCloseTo(0.0198, 4);
  expect(region.longitudeDelta).toBeCloseTo(0.0395, 4);
});

test('a wide region does not extend beyond a pole', () => {
  const region = convertViewToRegion({lat: 70, lng: 0, radiusM: 5000000});

  expect(region.latitude + region.latitudeDelta / 2).toBeLessThan(90);
});

test('the center of a view from the equator to 80 degrees is at 57 degrees', () => {
  const region = {
    latitude: 40,
    longitude: 0,
    latitudeDelta: 80,
    longitudeDelta: 90,
  };

  expect(convertRegionToView(region).lat).toBeCloseTo(57.045, 2);
});

test.each([
  ['iOS', {longitude: 185, longitudeDelta: 20}],
  ['Android', {longitude: -175, longitudeDelta: -340}],
])(
  'converts a region across the antimeridian as %s reports it',
  (_, fields) => {
    const view = convertRegionToView({
      latitude: 0,
      latitudeDelta: 40,
      ...fields,
    });

    expect(view).toMatchObject({
      lng: -175,
      radiusM: expect.closeTo(1012000, -3),
    });
  },
);
