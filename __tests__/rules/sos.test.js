import {where} from 'firebase/firestore';
import {setUpRulesSuite} from '../support/rulesClient.js';

const USER_IDS = ['owner', 'contact', 'outsider', null];

const {getClient} = setUpRulesSuite('sos.rules', {
  'sosContacts/owner_contact': {ownerId: 'owner', contactUserId: 'contact'},
  'sosContacts/owner_phone': {ownerId: 'owner', contactUserId: null},
  'sosPhones/owner_phone': {phone: '+12065550142'},
  'sosLinks/hash': {contactId: 'owner_phone'},
  'sosEvents/active': {ownerId: 'owner', recipientIds: ['contact']},
  'sosEvents/revoked': {ownerId: 'owner', recipientIds: []},
  'sosDeliveries/delivery': {ownerId: 'owner', contactUserId: 'contact'},
});

const findAllowedUserIds = async sendRequest => {
  const outcomes = await Promise.all(
    USER_IDS.map(userId => sendRequest(getClient(userId))),
  );
  return USER_IDS.filter((_, index) => outcomes[index] === 'allowed');
};

describe.each([
  ['sosContacts/owner_contact', ['owner', 'contact']],
  ['sosContacts/owner_phone', ['owner']],
  ['sosPhones/owner_phone', []],
  ['sosLinks/hash', []],
  ['sosEvents/active', ['owner', 'contact']],
  ['sosEvents/revoked', ['owner']],
  ['sosDeliveries/delivery', ['owner']],
])('%s', (path, expectedReaderIds) => {
  test(`is readable by [${expectedReaderIds}] only`, async () => {
    expect(
      await findAllowedUserIds(client => client.getDocument(path)),
    ).toEqual(expectedReaderIds);
  });

  test('is writable by no client', async () => {
    const writerIds = [
      await findAllowedUserIds(client =>
        client.setDocument(`${path}2`, {ownerId: 'owner'}),
      ),
      await findAllowedUserIds(client =>
        client.updateDocument(path, {state: 'verified'}),
      ),
      await findAllowedUserIds(client => client.deleteDocument(path)),
    ];

    expect(writerIds.flat()).toEqual([]);
  });
});

test.each([
  ['sosContacts', 'ownerId', '==', 'owner'],
  ['sosContacts', 'contactUserId', '==', 'contact'],
  ['sosEvents', 'ownerId', '==', 'owner'],
  ['sosEvents', 'recipientIds', 'array-contains', 'contact'],
  ['sosDeliveries', 'ownerId', '==', 'owner'],
])(
  '%s where %s %s %s is listed only for that user',
  async (path, field, operator, userId) => {
    const readerIds = await findAllowedUserIds(client =>
      client.listCollection(path, where(field, operator, userId)),
    );

    expect(readerIds).toEqual([userId]);
  },
);
