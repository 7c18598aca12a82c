import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../functions/shared/time.js';
import {appendCallEntry} from '../../functions/src/domain/chats/callEntries.js';
import {forEachSnapshot} from '../../functions/src/domain/common/documents.js';
import {createChatClient} from './chatClient.js';
import {
  createFileContent,
  createImageContent,
  createVideoContent,
  createVoiceContent,
} from './chatContent.js';

const RUNNING_ORDER = '17:00 Sound check\n19:00 Doors\n20:00 First act\n';

/**
 * Sends lines, each `[sender, text or content, index of the quoted line]`, a
 * minute apart and starting ageMs ago.
 */
const sendLines = async ({clock}, chatId, ageMs, lines) => {
  const messageIds = [];
  clock.setTime(Date.now() - ageMs);
  for (const [sender, content, quotedIndex] of lines) {
    clock.advance(MINUTE_MS);
    messageIds.push(
      await (typeof content === 'string'
        ? sender.sendText(chatId, content, messageIds[quotedIndex])
        : sender.sendMessage(chatId, content)),
    );
  }
};

const markRead = ({db, clock}, chatId, readers) => {
  const readAt = new Date(clock.now());
  return Promise.all(
    readers.map(({userId}) =>
      db
        .doc(`chats/${chatId}/chatReceipts/${userId}`)
        .set({chatId, userId, readAt, deliveredAt: readAt}),
    ),
  );
};

/** Returns the id of a direct chat that both users have read. */
const seedDirectChat = async (context, members, ageMs, lines) => {
  context.clock.setTime(Date.now() - ageMs);
  const chatId = await members[0].openChat(members[1]);
  await sendLines(context, chatId, ageMs, lines);
  await markRead(context, chatId, members);
  return chatId;
};

const seedMainChat = async (context, {alex, maya}) => {
  const chatId = await seedDirectChat(context, [alex, maya], HOUR_MS, [
    [maya, 'Are the spare cables in the van?'],
    [alex, 'Yes, blue crate behind the seat'],
    [maya, createVoiceContent(8000)],
    [alex, createFileContent('Running order.txt', RUNNING_ORDER)],
  ]);
  context.clock.advance(20 * MINUTE_MS);
  await appendCallEntry(context, {
    chatId,
    callId: 'demo',
    callerId: maya.userId,
    kind: 'audio',
    outcome: 'missed',
  });
  await sendLines(context, chatId, 8 * MINUTE_MS, [
    [maya, 'Doors open in ten. Can you take the east gate until Theo is back?'],
    [alex, 'On my way'],
  ]);
  await markRead(context, chatId, [alex, maya]);
};

const seedCrewGroup = async (context, {alex, maya, jonas, priya, theo}) => {
  const members = [maya, jonas, priya, theo];
  context.clock.setTime(Date.now() - DAY_MS);
  const chatId = await alex.createGroup('Stage crew', members);
  await sendLines(context, chatId, DAY_MS, [
    [alex, 'Load-in is at six. The map is at https://example.com/site-map'],
    [jonas, 'Who has the key to the generator?'],
    [maya, 'I do. Find me at the mixing desk.', 1],
  ]);
  await markRead(context, chatId, [alex, ...members]);
  await sendLines(context, chatId, 40 * MINUTE_MS, [
    [priya, await createImageContent('stage')],
    [priya, 'Lights are up'],
    [theo, 'Looks great from the back row'],
  ]);
};

const seedOtherChats = async (context, {alex, maya, theo, layla, max}) => {
  for (const user of [alex, maya]) {
    await seedDirectChat(context, [user, layla], 26 * HOUR_MS, [
      [user, 'Your passes are at the box office.'],
      [layla, 'شكرًا جزيلًا! أراك غدًا'],
    ]);
    await seedDirectChat(context, [user, max], 4 * DAY_MS, [
      [max, 'The view from the harbor stage'],
      [max, await createVideoContent()],
    ]);
  }
  const chatId = await theo.openChat(alex);
  await sendLines(context, chatId, 3 * HOUR_MS, [
    [theo, 'Can I borrow your headset tonight?'],
  ]);
};

/** Keeps the seeded history from producing notifications at the first launch. */
const dismissNotifications = ({db}, {userId}) =>
  forEachSnapshot(
    db
      .collection(`users/${userId}/notifications`)
      .where('category', '==', 'chats'),
    ({ref}) => ref.update({isDelivered: true}),
  );

export const seedChats = async (context, users) => {
  const clients = {};
  for (const [name, user] of Object.entries(users)) {
    clients[name] = await createChatClient(context, user);
  }
  await seedOtherChats(context, clients);
  await seedCrewGroup(context, clients);
  await seedMainChat(context, clients);
  await Promise.all(
    Object.values(users).map(user => dismissNotifications(context, user)),
  );
};
