import FeedHeaderActions from '../../components/feed/FeedHeaderActions';
import ComposePostScreen from '../../screens/feed/ComposePostScreen';
import ComposeStoryScreen from '../../screens/feed/ComposeStoryScreen';
import PostMediaScreen from '../../screens/feed/PostMediaScreen';
import PostScreen from '../../screens/feed/PostScreen';
import StatusFeedScreen from '../../screens/feed/StatusFeedScreen';
import StoryViewerScreen from '../../screens/feed/StoryViewerScreen';
import {ROUTES, TABS} from '../routes';

export default {
  screens: [
    {name: ROUTES.COMPOSE_POST, component: ComposePostScreen},
    {
      name: ROUTES.POST,
      component: PostScreen,
      path: 'posts/:postId',
      getId: ({params}) => params.postId,
    },
    {name: ROUTES.POST_MEDIA, component: PostMediaScreen},
    {name: ROUTES.COMPOSE_STORY, component: ComposeStoryScreen},
    {name: ROUTES.STORY_VIEWER, component: StoryViewerScreen},
  ],
  sections: [
    {
      tabName: TABS.FEED,
      label: 'Status',
      component: StatusFeedScreen,
      headerActions: FeedHeaderActions,
    },
  ],
};
