import {createStreamRows} from '../../../src/utils/streamList';
import {
  formatStartTime,
  getScheduleLabel,
} from '../../../src/utils/streamLabels';

const ORIGIN = {lat: 0, lng: 0};

const createStream = (id, startsAt, {lat, state = 'live'} = {}) => ({
  id,
  startsAt,
  state,
  location: lat ? {lat, lng: 0} : null,
});

const getRowIds = (streams, coordinates = ORIGIN) =>
  createStreamRows(streams, coordinates).map(({id, heading}) => heading ?? id);

const LIVE_STREAMS = [
  createStream('distant', 3, {lat: 5}),
  createStream('newest', 4),
  createStream('near', 2, {lat: 0.05}),
  createStream('nearest', 1, {lat: 0.01}),
];

test.each([
  [ORIGIN, ['nearest', 'near', 'newest', 'distant']],
  [null, ['newest', 'distant', 'near', 'nearest']],
])('orders live streams for a viewer at %j', (coordinates, expectedIds) => {
  expect(getRowIds(LIVE_STREAMS, coordinates).slice(1)).toEqual(expectedIds);
});

test('lists scheduled streams by start time, after live streams', () => {
  const streams = [
    createStream('later', 9, {state: 'scheduled'}),
    createStream('sooner', 8, {state: 'scheduled'}),
    createStream('live', 1),
  ];

  expect(getRowIds(streams)).toEqual([
    'Live now',
    'live',
    'Scheduled',
    'sooner',
    'later',
  ]);
});

test('omits duplicates and closed streams', () => {
  const streams = [
    createStream('live', 1),
    createStream('live', 1),
    createStream('ended', 1, {state: 'ended'}),
  ];

  expect(getRowIds(streams)).toEqual(['Live now', 'live']);
});

test.each([
  [5, 'Today, 7:30 PM'],
  [6, 'Tomorrow, 7:30 PM'],
  [7, 'Sun, Mar 7, 7:30 PM'],
])('formats a start on day %i in local time', (day, expected) => {
  const nowMs = new Date(2027, 2, 5, 23).getTime();
  const startMs = new Date(2027, 2, day, 19, 30).getTime();

  expect(formatStartTime(startMs, nowMs)).toBe(expected);
});

test('shows no past time for a stream whose host is late', () => {
  expect(getScheduleLabel({startsAt: 1000}, 1000)).toBe('Waiting to start');
});
