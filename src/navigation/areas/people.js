import FollowListScreen from '../../screens/people/FollowListScreen';
import PeopleSearchScreen from '../../screens/people/PeopleSearchScreen';
import UserProfileScreen from '../../screens/people/UserProfileScreen';
import {ROUTES} from '../routes';

export default {
  screens: [
    {
      name: ROUTES.USER_PROFILE,
      component: UserProfileScreen,
      path: 'people/:userId',
    },
    {name: ROUTES.PEOPLE_SEARCH, component: PeopleSearchScreen, path: 'people'},
    {name: ROUTES.FOLLOW_LIST, component: FollowListScreen},
  ],
};
