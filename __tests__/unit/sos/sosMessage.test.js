import {
  createMapUrl,
  formatAlertText,
  formatLocationUpdate,
  formatSosMessage,
} from '../../../functions/shared/sosMessage';

const ALERT = {
  displayName: 'Alex Kim',
  startedAtMs: Date.UTC(2027, 6, 8, 16, 39),
  timeZone: 'America/Los_Angeles',
  location: {lat: 47.6062, lng: -122.3321},
};

test('names the sender, their local time and the map link', () => {
  expect(formatSosMessage(ALERT)).toBe(
    'Alex Kim sent an SOS at 9:39 AM PDT. Location: https://maps.google.com/?q=47.60620,-122.33210',
  );
});

test.each([
  [{timeZone: 'Asia/Kolkata'}, 'at 10:09 PM GMT+5:30.'],
  [{location: null}, 'PDT. Current location unavailable.'],
  [{displayName: '<b>Al</b>\r\n\u2028Kim'}, '<b>Al</b> Kim sent an SOS'],
  [{displayName: 'ليلى'}, '\u200eليلى\u200e sent an SOS'],
])('formats %j as "%s"', (fields, expected) => {
  expect(formatSosMessage({...ALERT, ...fields})).toContain(expected);
});

test('writes coordinates near zero without an exponent', () => {
  expect(createMapUrl({lat: 0, lng: 1e-7})).toMatch(/q=0.00000,0.00000$/);
});

describe.each([formatAlertText, formatLocationUpdate])('%p', formatText => {
  test.each([
    [{accuracyM: 100}, []],
    [{accuracyM: null}, []],
    [{accuracyM: 1999.5}, ['This location can be off by 2000 m.']],
    [
      {measuredAt: ALERT.startedAtMs - 600000},
      ['This location is 10 min old.'],
    ],
  ])('qualifies the position %j with %j', (fields, expectedNotes) => {
    const nowMs = ALERT.startedAtMs;
    const position = {...ALERT.location, measuredAt: nowMs, ...fields};

    const text = formatText({...ALERT, position, nowMs});

    expect(text.split('\n').slice(1)).toEqual(expectedNotes);
  });
});
