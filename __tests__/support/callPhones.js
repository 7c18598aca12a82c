import {createCallChat} from './calls.js';

/** Opens a phone for each member of a new chat. The first shows the thread. */
export const openCallPhones = async ({backend, openPhone}, options) => {
  const {chatId, users} = await createCallChat(backend, options);
  const phones = await Promise.all(users.map(user => openPhone(user)));
  await phones[0].openLink(`chats/${chatId}`);
  return {chatId, users, phones, caller: phones[0], callee: phones[1]};
};

/** The first phone presses buttonName, and the others answer. */
export const connectCall = async ([caller, ...callees], buttonName) => {
  await caller.getButton(buttonName).click();
  await Promise.all(callees.map(callee => callee.getButton('Answer').click()));
  await Promise.all(
    [caller, ...callees].map(({page}) => page.getByRole('timer').waitFor()),
  );
};
