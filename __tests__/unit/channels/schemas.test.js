import * as v from 'valibot';
import {
  channelFormSchema,
  INVITE_CODE_ALPHABET,
  inviteCodeSchema,
} from '../../../functions/shared/channels';

const getFirstMessage = (schema, input) =>
  v.safeParse(schema, input).issues?.[0].message;

test.each([
  'K7M2QX9P',
  ' k7m2qx9p\n',
  'K7M2 QX9P',
  'k7m2-qx9p',
  'K7M2–QX9P.',
  '“K7M2QX9P”',
  '\u200eK7M2QX9P\u200b',
  'Ｋ７Ｍ２ＱＸ９Ｐ',
  'earshot://join/K7M2QX9P',
  'Join “Crew” on Earshot with the code K7M2QX9P earshot://join/K7M2QX9P',
  'Join “earshot://join/22222222” earshot://join/K7M2QX9P',
])('reads the invite code from %j', text => {
  expect(v.parse(inviteCodeSchema, text)).toBe('K7M2QX9P');
});

test.each([
  ['K7M2', /8 letters and digits/],
  ['K7M2QX9O', /never I, L or O/],
])('names the fault of the invite code %j', (text, expected) => {
  expect(getFirstMessage(inviteCodeSchema, text)).toMatch(expected);
});

test('has no look-alike characters in the code alphabet', () => {
  expect(INVITE_CODE_ALPHABET).not.toMatch(/[0O1IL]/);
});

test.each([
  [{name: 'x'.repeat(40)}, undefined],
  [{name: 'x'.repeat(41)}, 'Use 40 characters or fewer.'],
  [{name: ' \u200b '}, 'Enter a channel name.'],
  [{type: 'workplace'}, 'Enter the organization’s name.'],
])('validates the channel fields %j', (changes, expected) => {
  const fields = {name: 'Crew', type: 'private', org: '', videoEnabled: false};

  expect(getFirstMessage(channelFormSchema, {...fields, ...changes})).toBe(
    expected,
  );
});
