import {createAccountDeletionController} from './accountDeletion.js';
import auth from './auth.js';
import calls from './calls.js';
import channels from './channels.js';
import chats from './chats.js';
import communities from './communities.js';
import feed from './feed.js';
import live from './live.js';
import media from './media.js';
import moderation from './moderation.js';
import neighborhood from './neighborhood.js';
import people from './people.js';
import profile from './profile.js';
import radio from './radio.js';
import rtc from './rtc.js';
import sos from './sos.js';

/**
 * A controller declares what one area exposes. Every key is optional.
 * - operations: `{name: {schema, handler(context, userId, input), rateLimit}}`
 * - schedules: `{name: {schedule, handler(context), options}}`
 * - createFunctions(getContext): triggers, pages and dedicated callables
 * - deleteUserData(context, userId): the area's idempotent part of account deletion
 */
const areaControllers = [
  auth,
  media,
  rtc,
  channels,
  radio,
  sos,
  chats,
  calls,
  people,
  feed,
  communities,
  neighborhood,
  moderation,
  live,
  profile,
];

export const controllers = [
  ...areaControllers,
  createAccountDeletionController(
    areaControllers.flatMap(controller => controller.deleteUserData ?? []),
  ),
];

const mergeDeclarations = key =>
  Object.assign({}, ...controllers.map(controller => controller[key]));

export const operations = mergeDeclarations('operations');
export const schedules = mergeDeclarations('schedules');
