import {createAuthRepository} from '../../repositories/auth';
import {createBlockRepository} from '../../repositories/blocks';
import {createUserRepository} from '../../repositories/users';
import {observeListener} from '../common/observers';
import {getBlockerIds, getBlocks} from './userEndpoints';

const observeBlocks = store => observeListener(store, getBlocks);
const observeBlockerIds = store => observeListener(store, getBlockerIds);

export default {
  repositories: {
    auth: createAuthRepository,
    blocks: createBlockRepository,
    users: createUserRepository,
  },
  tasks: [observeBlocks, observeBlockerIds],
};
