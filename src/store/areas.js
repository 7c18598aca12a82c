import auth from './auth';
import calls from './calls';
import channels from './channels';
import chats from './chats';
import common from './common';
import communities from './communities';
import feed from './feed';
import live from './live';
import moderation from './moderation';
import neighborhood from './neighborhood';
import notifications from './notifications';
import people from './people';
import profile from './profile';
import radio from './radio';
import rtc from './rtc';
import sos from './sos';

/**
 * An area declares its part of a session. Every key is optional, and `extra` is
 * the store's extra argument.
 * - slices: Redux slices
 * - persistedSlices: see loadPersistedState
 * - repositories: `{name: createRepository({db, userId, callOperation, …})}`
 * - dependencies: `{name: createDependency(extra)}`, added to extra
 * - jobHandlers: `{jobType: createHandler(extra)}`, for the outbox
 * - tasks: `startTask(store, extra)` functions, which run once the user has a
 *   profile and return the function that stops them
 * - launchTasks: like tasks, but they run from the start of a signed-in session,
 *   also without a profile or encrypted storage
 * - prepareSignOut(store, extra): runs after the tasks stop, while the user is
 *   still authenticated
 */
const areas = [
  common,
  auth,
  rtc,
  notifications,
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

export const collectDeclarations = key =>
  areas.flatMap(area => area[key] ?? []);

/** Calls every factory that the areas declare under key with argument. */
export const createDeclaredObjects = (key, argument) =>
  Object.fromEntries(
    collectDeclarations(key)
      .flatMap(Object.entries)
      .map(([name, createObject]) => [name, createObject(argument)]),
  );
