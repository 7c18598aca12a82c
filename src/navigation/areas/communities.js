import CreateCommunityButton from '../../components/communities/CreateCommunityButton';
import CommunitiesScreen from '../../screens/communities/CommunitiesScreen';
import CommunityEditorScreen from '../../screens/communities/CommunityEditorScreen';
import CommunityMembersScreen from '../../screens/communities/CommunityMembersScreen';
import CommunityScreen from '../../screens/communities/CommunityScreen';
import {ROUTES, TABS} from '../routes';

export default {
  screens: [
    {
      name: ROUTES.COMMUNITY,
      component: CommunityScreen,
      path: 'communities/:communityId',
    },
    {name: ROUTES.COMMUNITY_EDITOR, component: CommunityEditorScreen},
    {name: ROUTES.COMMUNITY_MEMBERS, component: CommunityMembersScreen},
  ],
  sections: [
    {
      tabName: TABS.FEED,
      label: 'Communities',
      component: CommunitiesScreen,
      headerActions: CreateCommunityButton,
    },
  ],
};
