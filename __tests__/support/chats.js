import {createChatClient} from '../../dev/seed/chatClient.js';

/** Returns a user with an identity, and the methods of createChatClient. */
export const createChatUser = async (backend, displayName, plan) =>
  createChatClient(
    backend.context,
    await backend.createUser({displayName, plan}),
  );

/** Returns two strangers and their empty direct chat. */
export const createStrangerChat = async backend => {
  const [alex, maya] = await Promise.all([
    createChatUser(backend, 'Alex Kim'),
    createChatUser(backend, 'Maya Okafor'),
  ]);
  return {alex, maya, chatId: await alex.openChat(maya)};
};

export const createAcceptedChat = async backend => {
  const {alex, maya, chatId} = await createStrangerChat(backend);
  await alex.call('acceptChat', {chatId});
  await maya.call('acceptChat', {chatId});
  return {alex, maya, chatId};
};

/** Returns the group "Crew", whose admin is alex. Every member has accepted. */
export const createCrewGroup = async backend => {
  const [alex, maya, theo] = await Promise.all(
    ['Alex Kim', 'Maya Okafor', 'Theo Brandt'].map(displayName =>
      createChatUser(backend, displayName),
    ),
  );
  const chatId = await alex.createGroup('Crew', [maya, theo]);
  await maya.call('acceptChat', {chatId});
  await theo.call('acceptChat', {chatId});
  return {alex, maya, theo, chatId};
};
