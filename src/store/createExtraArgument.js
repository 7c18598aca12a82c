import {createDeviceCodec} from '../crypto/deviceKey';
import {createOutbox} from '../outbox/createOutbox';
import {createCallables} from '../repositories/common/callables';
import {createCache} from '../storage/cache';
import {createJsonStorage} from '../storage/jsonStorage';
import {createEmitter} from '../utils/emitter';
import {collectDeclarations, createDeclaredObjects} from './areas';
import {getUserCacheKey} from './auth/userEndpoints';

export const createRepositories = ({firebase, files}, userId) => {
  const callables = createCallables(firebase);
  return {
    ...callables,
    ...createDeclaredObjects('repositories', {
      ...firebase,
      ...callables,
      files,
      userId,
    }),
  };
};

const createStorages = async ({keyValueStorage, keychain}, ownerId) => {
  const storage = createJsonStorage(keyValueStorage, `${ownerId}/plain`);
  const [cache, deviceCodec] = await Promise.all([
    // Without the user's own profile, the app cannot start offline.
    createCache(storage, {pinnedKey: getUserCacheKey(ownerId)}),
    createDeviceCodec(keychain, ownerId),
  ]);
  return {
    storage,
    cache,
    encryptedStorage: createJsonStorage(
      keyValueStorage,
      `${ownerId}/encrypted`,
      deviceCodec,
    ),
    deviceStorage: createJsonStorage(keyValueStorage, 'device'),
  };
};

/** Returns the objects that thunks, endpoints and tasks of one session use. */
export const createExtraArgument = async ({services, userId, repositories}) => {
  const storages = await createStorages(services, userId ?? 'signed-out');
  // Filled last, because a handler can use the outbox and any dependency.
  const handlers = {};
  const extra = {
    ...storages,
    services,
    userId,
    repositories,
    listenerRetries: createEmitter(),
    outbox: createOutbox({storage: storages.encryptedStorage, handlers}),
  };
  const factories = collectDeclarations('dependencies').flatMap(Object.entries);
  for (const [name, createDependency] of factories) {
    extra[name] = createDependency(extra);
  }
  Object.assign(handlers, createDeclaredObjects('jobHandlers', extra));
  return extra;
};
