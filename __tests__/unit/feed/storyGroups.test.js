import {groupStoryEntries} from '../../../src/utils/storyGroups';

const ENTRIES = [
  {id: 'e', authorId: 'jonas', isSeen: true},
  {id: 'd', authorId: 'maya'},
  {id: 'c', authorId: 'priya'},
  {id: 'b', authorId: 'maya', isSeen: true},
  {id: 'a', authorId: 'alex', isSeen: true},
];

test('orders groups as own, unseen by recency, then seen', () => {
  const groups = groupStoryEntries(ENTRIES, 'alex');

  expect(groups.map(({id}) => id)).toEqual(['alex', 'maya', 'priya', 'jonas']);
});

test('orders the stories of an author oldest first', () => {
  const [, group] = groupStoryEntries(ENTRIES, 'alex');

  expect(group.entries.map(({id}) => id)).toEqual(['b', 'd']);
});
