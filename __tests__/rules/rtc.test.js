import {serverTimestamp} from 'firebase/firestore';
import {setUpRulesSuite} from '../support/rulesClient.js';

const SIGNAL_PATH = 'users/recipient/signals/sender:channel';
const SIGNAL = {
  senderId: 'sender',
  scope: 'channel',
  scopeId: 'crew',
  payload: '{}',
  updatedAt: serverTimestamp(),
};

const {getClient} = setUpRulesSuite('rtc.rules', {
  [SIGNAL_PATH]: SIGNAL,
  'channels/crew/members/sender': {},
  'channels/crew/members/recipient': {},
  'channels/crew/members/member': {},
});

test.each([
  ['recipient', 'allowed'],
  ['member', 'denied'],
  ['outsider', 'denied'],
  [null, 'denied'],
])('reading a signal as %s is %s', async (userId, expected) => {
  expect(await getClient(userId).getDocument(SIGNAL_PATH)).toBe(expected);
});

describe.each([
  ['sender', 'allowed'],
  ['recipient', 'denied'],
  ['member', 'denied'],
  [null, 'denied'],
])('as %s', (userId, expected) => {
  test(`overwriting the sender’s signal is ${expected}`, async () => {
    const outcome = await getClient(userId).setDocument(SIGNAL_PATH, {
      ...SIGNAL,
      senderId: userId,
    });

    expect(outcome).toBe(expected);
  });

  test(`deleting the sender’s signal is ${expected}`, async () => {
    expect(await getClient(userId).deleteDocument(SIGNAL_PATH)).toBe(expected);
  });
});

test.each([
  ['an unknown field', {extra: true}],
  ['an oversized payload', {payload: 'x'.repeat(60001)}],
  ['the phone’s time', {updatedAt: new Date(0)}],
])('denies a signal with %s', async (_, fields) => {
  const outcome = await getClient('sender').setDocument(SIGNAL_PATH, {
    ...SIGNAL,
    ...fields,
  });

  expect(outcome).toBe('denied');
});
