import {seedChats} from '../../dev/seed/chats.js';
import {DEMO_USERS} from '../../dev/seed/demoUsers.js';
import {seedPeople} from '../../dev/seed/people.js';
import {seedAvatars} from '../../dev/seed/profile.js';
import {captureScreen} from './screenshots.js';

export const captureWithText = async (phone, text, name) => {
  await phone.getText(text).first().waitFor();
  await captureScreen(phone, `chats/${name}`);
};

export const pressButtons = async (phone, ...names) => {
  for (const name of names) {
    await phone.getButton(name).click();
  }
};

export const seedDemoChats = async backend => {
  const users = {};
  for (const [name, {displayName}] of Object.entries(DEMO_USERS)) {
    users[name] = await backend.createUser({displayName});
  }
  await seedAvatars(backend.context, users);
  await seedPeople(backend.context, users);
  await seedChats(backend.context, users);
  backend.clock.reset();
  return users;
};
