import {screen} from '@testing-library/react-native';
import PostMediaScreen from '../../../src/screens/feed/PostMediaScreen';
import {
  createPostFixture,
  isOriginalMediaRendered,
  PHOTO,
} from '../../support/feedScreens';
import {renderScreen} from '../../support/renderScreen';
import {emitValue} from '../../support/testSession';

const FLAGGED_POST = createPostFixture({
  media: [{...PHOTO, isFlaggedByReports: true}],
});

test.each([
  ['flagged', FLAGGED_POST, 'Sensitive content'],
  ['deleted', null, 'This post was deleted.'],
])(
  'hides the photo of a post that was %s since the viewer opened',
  async (_, post, notice) => {
    await renderScreen(PostMediaScreen, {
      params: {postId: 'post', cachedMedia: [PHOTO], initialIndex: 0},
      repositories: {posts: {subscribeToPost: emitValue(post)}},
    });

    expect(await screen.findByText(notice)).toBeOnTheScreen();
    expect(isOriginalMediaRendered()).toBe(false);
  },
);
