import {limit, where} from 'firebase/firestore';
import {setUpRulesSuite} from '../support/rulesClient.js';
import {writeSignal} from '../support/signals.js';

const {getClient} = setUpRulesSuite('calls.rules', {
  'calls/call': {
    state: 'active',
    memberIds: ['caller', 'participant', 'ringing', 'declined'],
    participantIds: ['caller', 'participant'],
    ringingIds: ['ringing'],
  },
  'callLocks/chat': {callId: 'call'},
});

test.each([
  ['caller', 'allowed'],
  ['ringing', 'allowed'],
  ['outsider', 'denied'],
  [null, 'denied'],
])('reading a call as %s is %s', async (userId, expected) => {
  expect(await getClient(userId).getDocument('calls/call')).toBe(expected);
});

test.each([
  ['ringing', 10, 'allowed'],
  ['ringing', 11, 'denied'],
  ['outsider', 10, 'denied'],
  [null, 10, 'denied'],
])('listing as %s with limit %i is %s', async (userId, count, expected) => {
  const outcome = await getClient(userId).listCollection(
    'calls',
    where('ringingIds', 'array-contains', 'ringing'),
    limit(count),
  );

  expect(outcome).toBe(expected);
});

describe.each(['calls/call', 'calls/new', 'callLocks/chat'])('%s', path => {
  test.each(['caller', 'ringing', 'outsider', null])(
    'is unwritable for %s',
    async userId => {
      const outcome = await getClient(userId).setDocument(path, {
        state: 'ended',
      });

      expect(outcome).toBe('denied');
    },
  );
});

test.each([
  ['caller', 'participant', 'allowed'],
  ['participant', 'caller', 'allowed'],
  ['caller', 'ringing', 'denied'],
  ['ringing', 'caller', 'allowed'],
  ['declined', 'caller', 'denied'],
  ['outsider', 'caller', 'denied'],
  [null, 'caller', 'denied'],
])('a signal from %s to %s is %s', async (senderId, recipientId, expected) => {
  const signal = {senderId, recipientId, scope: 'call', scopeId: 'call'};

  expect(await writeSignal(getClient(senderId), signal)).toBe(expected);
});
