import {createCommunityRepository} from '../../repositories/communities';

export default {repositories: {communities: createCommunityRepository}};
