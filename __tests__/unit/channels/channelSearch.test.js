import {createChannelRepository} from '../../../src/repositories/channels';
import {CHANNEL_NAMES} from '../../support/channelNames';
import {countReads, indexDocuments} from '../../support/searchQueries';

jest.mock(
  'firebase/firestore',
  () => require('../../support/searchQueries').firestoreMock,
);

const SAMPLE_NAMES = CHANNEL_NAMES.filter((_, index) => index % 23 === 0);
const VISIBLE_RESULT_COUNT = 5;

const {searchChannels} = createChannelRepository({});

beforeAll(() =>
  indexDocuments(
    CHANNEL_NAMES.map(name => ({name})),
    ({name}) => [name],
  ),
);

const findMissedNames = async (getSearchText, resultCount) => {
  const missedNames = [];
  for (const name of SAMPLE_NAMES) {
    const results = await searchChannels(getSearchText(name));
    if (!results.slice(0, resultCount).some(result => result.name === name)) {
      missedNames.push(name);
    }
  }
  return missedNames;
};

const createTypoGenerator = (pattern, replacement) => name => {
  const [longestWord] = name.split(' ').sort((a, b) => b.length - a.length);
  return name.replace(longestWord, longestWord.replace(pattern, replacement));
};

test.each([
  ['the exact name', name => name],
  ['capitals and extra spaces', name => `  ${name.toUpperCase()} `],
  ['no accents', name => name.normalize('NFD').replace(/\p{M}/gu, '')],
])('ranks a channel first among 5,000 for %s', async (_, getSearchText) => {
  expect(await findMissedNames(getSearchText, 1)).toEqual([]);
});

test.each([
  ['reversed words', name => name.split(' ').reverse().join(' ')],
  ['an unfinished word', name => name.slice(0, -1)],
  ['a wrong first letter', createTypoGenerator(/^./, 'x')],
  ['two swapped letters', createTypoGenerator(/^(.)(.)(.)/, '$1$3$2')],
  ['a missing letter', createTypoGenerator(/^(..)./, '$1')],
  ['a doubled letter', createTypoGenerator(/^(.)(.)/, '$1$2$2')],
  ['a wrong last letter', createTypoGenerator(/.$/, 'x')],
])('shows a channel among the first 5 of 5,000 for %s', async (_, getText) => {
  expect(await findMissedNames(getText, VISIBLE_RESULT_COUNT)).toEqual([]);
});

test('finds a channel by some of its words, one of them mistyped', async () => {
  const results = await searchChannels('san deigo trail');

  expect(results.slice(0, 2).map(({name}) => name)).toEqual([
    'San Diego Trail Riders',
    'San Diego Trail Runners',
  ]);
});

test('falls back to single words if no name has them all', async () => {
  const [firstResult] = await searchChannels('quidditch kayakers');

  expect(firstResult.name).toMatch(/Kayakers$/);
});

test.each([
  [120, 'san trail watch'],
  [10, 'san diego trail riders'],
  [10, 'sna diego trail riders'],
  [10, 'diego trail'],
])('reads at most %i documents for %j', async (maxCount, searchText) => {
  const readCount = await countReads(() => searchChannels(searchText));

  expect(readCount).toBeLessThanOrEqual(maxCount);
});
