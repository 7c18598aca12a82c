import {createUserRepository} from '../../../src/repositories/users';
import {indexDocuments} from '../../support/searchQueries';

jest.mock(
  'firebase/firestore',
  () => require('../../support/searchQueries').firestoreMock,
);

const NAMESAKES = Array.from({length: 100}, (_, index) => ({
  displayName: index % 2 ? 'Maya' : 'Maya Okafor',
  handle: `user${index}`,
}));

/** The id of user sorts last, so each bounded query reaches it last. */
const searchHandles = async (user, searchText) => {
  indexDocuments(
    [...NAMESAKES, {id: 'z', displayName: 'M', ...user}],
    ({displayName, handle, isSuspended}) =>
      isSuspended ? [] : [displayName, handle],
  );
  const results = await createUserRepository({}).searchUsers(searchText);
  return results.map(({handle}) => handle);
};

test.each([
  ['maya', 'maya'],
  ['maya_', '@maya_'],
  ['maya_okafor', '\u200e@maya_okafor'],
])(
  'ranks the handle %s first among 100 similar names',
  async (handle, searchText) => {
    const [firstHandle] = await searchHandles({handle}, searchText);

    expect(firstHandle).toBe(handle);
  },
);

test('omits the exact handle of a suspended account', async () => {
  const user = {handle: 'maya', isSuspended: true};

  expect(await searchHandles(user, 'maya')).not.toContain('maya');
});

test('completes an initial although a handle matches it exactly', async () => {
  const handles = await searchHandles({handle: 'maya_o'}, 'maya o');

  expect(handles.slice(0, 2)).toEqual([
    'maya_o',
    expect.stringMatching(/^user/),
  ]);
});
