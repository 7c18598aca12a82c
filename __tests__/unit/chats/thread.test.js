import fc from 'fast-check';
import {describeFile} from '../../../src/utils/chatAttachments';
import {formatDayLabel, getCallSummary} from '../../../src/utils/chatLabels';
import {createChatListItems} from '../../../src/utils/chatList';
import {
  getMessageStatus,
  getReceiptTimes,
  mergeLatestMessages,
} from '../../../src/utils/chatThread';
import {splitTextLinks} from '../../../src/utils/textLinks';

test('merges the latest page without a gap or a duplicate', () => {
  const createMessages = (newestId, length) =>
    Array.from({length}, (_, index) => ({id: newestId - index}));

  fc.assert(
    fc.property(fc.array(fc.integer({min: 0, max: 8})), arrivalCounts => {
      let newestId = 0;
      let messages = [];
      for (const arrivalCount of arrivalCounts) {
        newestId += arrivalCount;
        messages = mergeLatestMessages(messages, createMessages(newestId, 5));
      }

      expect(messages).toEqual(createMessages(newestId, messages.length));
    }),
    {seed: 1},
  );
});

test('keeps a message that leaves the latest page', () => {
  expect(mergeLatestMessages([{id: 2}, {id: 1}], [{id: 3}, {id: 2}])).toEqual([
    {id: 3},
    {id: 2},
    {id: 1},
  ]);
});

describe('the status of a group message', () => {
  const READ = {deliveredAt: 20, readAt: 10};

  test.each([
    ['sent while one member lacks it', {theo: {}}, 'sent'],
    [
      'delivered while one member has not read it',
      {theo: {deliveredAt: 20}},
      'delivered',
    ],
    ['read once every member has read it', {theo: READ}, 'read'],
    ['read after a later member joins', {theo: {}, joinedAt: 15}, 'read'],
    [
      'read despite an unanswered invitation',
      {theo: {}, pendingIds: ['theo']},
      'read',
    ],
  ])('is %s', (_, {theo, joinedAt = 0, pendingIds = []}, expected) => {
    const chat = {
      kind: 'group',
      memberIds: ['alex', 'maya', 'theo'],
      members: {maya: {joinedAt: 0}, theo: {joinedAt}},
      pendingIds,
    };
    const receipts = [
      {id: 'maya', ...READ},
      {id: 'theo', ...theo},
    ];

    expect(
      getMessageStatus({sentAt: 10}, getReceiptTimes(chat, 'alex', receipts)),
    ).toBe(expected);
  });
});

describe('createChatListItems', () => {
  const listChat = (fields, options) =>
    createChatListItems(
      [
        {
          id: 'chat',
          kind: 'direct',
          memberIds: ['alex', 'maya'],
          members: {alex: {joinedAt: 0, lastIncomingAt: 10}},
          pendingIds: [],
          lastMessage: {},
          ...fields,
        },
      ],
      {
        userId: 'alex',
        receipts: [],
        blockedUserIds: new Set(),
        queuedChatIds: [],
        ...options,
      },
    );

  test.each([
    [9, true],
    [10, false],
  ])('with readAt %i sets isUnread to %s', (readAt, isUnread) => {
    expect(listChat({}, {receipts: [{chatId: 'chat', readAt}]})).toMatchObject([
      {isUnread},
    ]);
  });

  test('omits a chat without messages', () => {
    expect(listChat({lastMessage: null})).toEqual([]);
  });

  test('includes a chat whose first message is queued', () => {
    expect(
      listChat({lastMessage: null}, {queuedChatIds: ['chat']}),
    ).toHaveLength(1);
  });

  test('omits the request of a blocked user', () => {
    expect(
      listChat({pendingIds: ['alex']}, {blockedUserIds: new Set(['maya'])}),
    ).toEqual([]);
  });
});

test.each([
  ['See example.com/map.', ['https://example.com/map']],
  ['(https://example.com/a?b=1)', ['https://example.com/a?b=1']],
  ['Write to crew@example.com', ['mailto:crew@example.com']],
  ['file:///private/notes and earshot://plan', []],
])('finds the links of %j', (text, expectedUrls) => {
  const segments = splitTextLinks(text);

  expect(segments.map(({url}) => url).filter(Boolean)).toEqual(expectedUrls);
  expect(segments.map(segment => segment.text).join('')).toBe(text);
});

test.each([
  ['2030-06-12T00:00', 'Today'],
  ['2030-06-11T23:59', 'Yesterday'],
  ['2030-06-07T12:00', 'Friday'],
  ['2030-06-05T12:00', 'Jun 5'],
  ['2029-12-31T12:00', 'Dec 31, 2029'],
])('labels %s as %s', (time, expected) => {
  expect(formatDayLabel(Date.parse(time), Date.parse('2030-06-12T08:00'))).toBe(
    expected,
  );
});

test.each([
  [{kind: 'audio', outcome: 'missed'}, false, 'Missed call'],
  [{kind: 'audio', outcome: 'missed'}, true, 'No answer'],
  [{kind: 'video', outcome: 'declined'}, true, 'Declined video call'],
  [
    {kind: 'video', outcome: 'ended', durationMs: 72000},
    false,
    'Video call · 1:12',
  ],
])(
  'describes the call %j with isOutgoing %s as %j',
  (call, isOutgoing, expected) => {
    expect(getCallSummary(call, isOutgoing).text).toBe(expected);
  },
);

test.each([
  ['voice', {contentType: 'audio/mp4'}, 'voice.m4a'],
  ['image', {contentType: 'image/jpeg', name: 'IMG_1.HEIC'}, 'image.jpeg'],
  ['video', {contentType: 'video/quicktime'}, 'video.mov'],
  ['file', {contentType: 'application/pdf', name: 'Plan.pdf'}, 'Plan.pdf'],
])(
  'names the file of a %s message with its true extension',
  (kind, file, expected) => {
    expect(describeFile(kind, file).name).toBe(expected);
  },
);
