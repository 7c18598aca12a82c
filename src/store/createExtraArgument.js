import {createOutbox} from '../outbox/createOutbox';
import {createCallables} from '../repositories/common/callables';
import {createStorages} from '../storage/accountStorage';
import {createEmitter} from '../utils/emitter';
import {collectDeclarations, createDeclaredObjects} from './areas';

export const createRepositories = ({firebase, files}, userId) => {
  const callables = createCallables(firebase, userId);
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
