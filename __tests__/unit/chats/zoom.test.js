import {applyZoom, INITIAL_ZOOM} from '../../../src/utils/zoom';

const FRAME = {width: 400, height: 800};
const ZOOMED = {scale: 2, x: 0, y: 0};

test('keeps the point under a pinch in position', () => {
  const change = {scaleChange: 2, focalX: 300, focalY: 200};

  expect(applyZoom(INITIAL_ZOOM, FRAME, change)).toEqual({
    scale: 2,
    x: -100,
    y: 200,
  });
});

test('stops a drag at the edge', () => {
  expect(applyZoom(ZOOMED, FRAME, {changeX: 900, changeY: -50})).toEqual({
    scale: 2,
    x: 200,
    y: -50,
  });
});

test.each([
  [0, 1],
  [10, 5],
])('limits a scaleChange of %i to the scale %i', (scaleChange, expected) => {
  expect(applyZoom(ZOOMED, FRAME, {scaleChange}).scale).toBe(expected);
});
