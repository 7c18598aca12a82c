import {limit} from 'firebase/firestore';
import {setUpRulesSuite} from '../support/rulesClient.js';

const INBOX_PATH = 'users/owner/notifications';
const MESSAGE_PATH = `${INBOX_PATH}/message`;

const {getClient} = setUpRulesSuite('notifications.rules', {
  [MESSAGE_PATH]: {senderId: 'sender', body: 'Hello', isDelivered: false},
});

describe.each([
  ['owner', 'allowed'],
  ['sender', 'denied'],
  ['outsider', 'denied'],
  [null, 'denied'],
])('as %s', (userId, expected) => {
  test(`listing the inbox is ${expected}`, async () => {
    expect(await getClient(userId).listCollection(INBOX_PATH, limit(50))).toBe(
      expected,
    );
  });

  test(`acknowledging a message is ${expected}`, async () => {
    const outcome = await getClient(userId).updateDocument(MESSAGE_PATH, {
      isDelivered: true,
    });

    expect(outcome).toBe(expected);
  });

  test('creating a message is denied', async () => {
    const outcome = await getClient(userId).setDocument(`${INBOX_PATH}/new`, {
      isDelivered: true,
    });

    expect(outcome).toBe('denied');
  });
});

test.each([{isDelivered: true, body: 'Edited'}, {isDelivered: 'yes'}])(
  'denies the owner’s update %j',
  async changes => {
    expect(await getClient('owner').updateDocument(MESSAGE_PATH, changes)).toBe(
      'denied',
    );
  },
);
