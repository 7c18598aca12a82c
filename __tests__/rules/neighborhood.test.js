import {limit, where} from 'firebase/firestore';
import {setUpRulesSuite} from '../support/rulesClient.js';

const {getClient} = setUpRulesSuite('neighborhood.rules', {
  'proProfiles/listed': {visible: true},
  'proProfiles/unlisted': {visible: false},
  'users/listed/blocks/blocked': {},
});

test.each([
  ['listed', 'outsider', 'allowed'],
  ['listed', 'blocked', 'denied'],
  ['listed', null, 'denied'],
  ['unlisted', 'unlisted', 'allowed'],
  ['unlisted', 'outsider', 'denied'],
])('reading the %s profile as %s is %s', async (ownerId, userId, expected) => {
  expect(await getClient(userId).getDocument(`proProfiles/${ownerId}`)).toBe(
    expected,
  );
});

test.each([
  ['visible profiles', [where('visible', '==', true), limit(50)], 'allowed'],
  ['all profiles', [limit(50)], 'denied'],
  ['profiles without a limit', [where('visible', '==', true)], 'denied'],
])('listing %s', async (_, constraints, expected) => {
  expect(
    await getClient('outsider').listCollection('proProfiles', ...constraints),
  ).toBe(expected);
});

test.each(['listed', 'outsider', null])(
  'denies a direct write by %s',
  async userId => {
    const outcome = await getClient(userId).updateDocument(
      'proProfiles/listed',
      {lat: 47.60621},
    );

    expect(outcome).toBe('denied');
  },
);
