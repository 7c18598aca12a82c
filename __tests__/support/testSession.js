import {createSession} from '../../src/store/createSession';
import {createFakeServices} from './fakeServices';

export const TEST_USER = {
  id: 'alex',
  handle: 'alex',
  displayName: 'Alex Kim',
  avatarUrl: null,
  plan: 'free',
};

/** Returns a `subscribeTo…` method that emits value, or value(...arguments). */
export const emitValue =
  value =>
  (...args) => {
    args.at(-1).onValue(typeof value === 'function' ? value(...args) : value);
    return () => {};
  };

/** Returns a `subscribeTo…` method that fails with code. */
export const emitError =
  code =>
  (...args) => {
    args.at(-1).onError({code, message: code});
    return () => {};
  };

const createPendingMethod = name =>
  name.startsWith('subscribe') ? () => () => {} : () => new Promise(() => {});

/** A method that the test does not define never answers. */
export const createFakeRepositories = overrides => {
  const defaults = {
    users: {subscribeToUser: emitValue(id => ({...TEST_USER, id}))},
    serverClock: {now: () => Date.now()},
    network: {restartStreams: async () => {}},
  };
  const getRepository = (_, name) =>
    ['callOperation', 'callFunction'].includes(name)
      ? (overrides[name] ?? createPendingMethod(name))
      : new Proxy(
          {...defaults[name], ...overrides[name]},
          {get: (methods, key) => methods[key] ?? createPendingMethod(key)},
        );
  return new Proxy({}, {get: getRepository});
};

const openSessions = [];

afterEach(() =>
  openSessions.splice(0).forEach(({stopSession}) => stopSession()),
);

/** Starts the real store over fake services and repositories. */
export const createTestSession = async ({
  userId = TEST_USER.id,
  deviceState,
  services: serviceOverrides,
  repositories = {},
} = {}) => {
  const {device, services} = createFakeServices(deviceState, serviceOverrides);
  const session = await createSession({
    services,
    userId,
    repositories: createFakeRepositories(repositories),
  });
  openSessions.push(session);
  return {...session, device, services};
};
