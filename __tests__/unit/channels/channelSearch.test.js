import {createHash} from 'node:crypto';
import {getDocsFromServer} from 'firebase/firestore';
import {getSearchKeys} from '../../../functions/shared/search';
import {createChannelRepository} from '../../../src/repositories/channels';
import {CHANNEL_NAMES} from '../../support/channelNames';

jest.mock('firebase/firestore', () => ({
  collection: () => ({}),
  query: (...constraints) => Object.assign({}, ...constraints),
  FieldPath: jest.fn((_, key) => ({key})),
  where: field => ({field}),
  or: (...filters) => ({searchKeys: filters.map(({field}) => field.key)}),
  limit: maxCount => ({maxCount}),
  getDocsFromServer: jest.fn(),
}));

const SAMPLE_NAMES = CHANNEL_NAMES.filter((_, index) => index % 23 === 0);
const VISIBLE_RESULT_COUNT = 5;

const {searchChannels} = createChannelRepository({});
const channelsByKey = new Map();
let readCount = 0;

const compareIds = (a, b) => (a.id < b.id ? -1 : 1);

/** Answers as Firestore does: the first maxCount matches in id order. */
const runQuery = async ({searchKeys, maxCount}) => {
  const matches = new Set(
    searchKeys.flatMap(key => channelsByKey.get(key)?.slice(0, maxCount) ?? []),
  );
  const docs = [...matches].sort(compareIds).slice(0, maxCount);
  readCount += docs.length;
  return {docs};
};

beforeAll(() => {
  const channels = CHANNEL_NAMES.map(name => ({
    id: createHash('sha256').update(name).digest('hex'),
    exists: () => true,
    data: () => ({name}),
  }));
  for (const channel of channels.sort(compareIds)) {
    for (const key of Object.keys(getSearchKeys([channel.data().name]))) {
      channelsByKey.set(key, channelsByKey.get(key) ?? []);
      channelsByKey.get(key).push(channel);
    }
  }
  getDocsFromServer.mockImplementation(runQuery);
});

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

test('reads at most 120 documents for a common search text', async () => {
  readCount = 0;

  await searchChannels('san trail watch');

  expect(readCount).toBeLessThanOrEqual(120);
});
