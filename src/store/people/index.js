import {createFollowRepository} from '../../repositories/follows';

export default {repositories: {follows: createFollowRepository}};
