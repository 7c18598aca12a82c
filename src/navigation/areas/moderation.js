import BlockedUsersScreen from '../../screens/moderation/BlockedUsersScreen';
import CommunityRulesScreen from '../../screens/moderation/CommunityRulesScreen';
import ModerationQueueScreen from '../../screens/moderation/ModerationQueueScreen';
import ReportScreen from '../../screens/moderation/ReportScreen';
import {ROUTES} from '../routes';

export default {
  screens: [
    {name: ROUTES.REPORT, component: ReportScreen},
    {
      name: ROUTES.COMMUNITY_RULES,
      component: CommunityRulesScreen,
      path: 'rules',
    },
    {name: ROUTES.MODERATION_QUEUE, component: ModerationQueueScreen},
    {name: ROUTES.BLOCKED_USERS, component: BlockedUsersScreen},
  ],
};
