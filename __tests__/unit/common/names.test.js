import {getFirstName, getInitials} from '../../../src/utils/names';

test.each([
  ['maya', 'M'],
  ['Maya van Okafor', 'MO'],
  ['🇳🇬 Maya (Crew) 👩‍🔧', 'MC'],
  ['🎧', ''],
  ['ليلى الحسيني', 'ل\u200cا'],
])('abbreviates %j as %j', (displayName, expected) => {
  expect(getInitials(displayName)).toBe(expected);
});

test.each([
  ['Maya Okafor', 'Maya'],
  ['ليلى الحسيني', '\u200eليلى\u200e'],
  ['נועה לוי', '\u200eנועה\u200e'],
])('embeds the first name of %j as %j', (displayName, expected) => {
  expect(getFirstName(displayName)).toBe(expected);
});
