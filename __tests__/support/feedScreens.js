import {act, screen} from '@testing-library/react-native';
import {emitValue} from './testSession';

export const PHOTO = {
  type: 'image',
  url: 'https://media.test/original',
  width: 300,
  height: 200,
  sensitive: false,
  isClassified: true,
};

export const createPostFixture = fields => ({
  id: 'post',
  authorId: 'maya',
  scope: 'status',
  communityId: null,
  text: 'Doors open at six',
  media: [],
  likeCount: 2,
  commentCount: 0,
  createdAt: 1000,
  ...fields,
});

export const createCommentFixture = fields => ({
  id: 'comment',
  postId: 'post',
  authorId: 'maya',
  text: 'See you there',
  createdAt: 2000,
  ...fields,
});

export const createPage = items => ({items, nextCursor: null});

/**
 * Like emitValue, with a method `emitValue(value, key)` that updates the last
 * listener, or the last one whose first argument is key.
 */
export const createListenerMock = initialValue => {
  const subscribeMock = jest.fn(emitValue(initialValue));
  subscribeMock.emitValue = (value, key) =>
    act(async () =>
      subscribeMock.mock.calls
        .findLast(([argument]) => !key || argument === key)
        .at(-1)
        .onValue(value),
    );
  return subscribeMock;
};

/** Returns true if a native view has received a URL of the media store. */
export const isOriginalMediaRendered = () =>
  screen.root.findAll(
    ({type, props}) =>
      typeof type === 'string' &&
      (props.source?.uri ?? props.uri)?.startsWith('https://media.test/'),
  ).length > 0;
