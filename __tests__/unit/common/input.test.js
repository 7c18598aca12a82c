import * as v from 'valibot';
import {idSchema} from '../../../functions/shared/schemas';
import {
  getSearchKeyGroups,
  getSearchKeys,
} from '../../../functions/shared/search';
import {displayNameSchema, handleSchema} from '../../../functions/shared/users';
import {findLinkRoute} from '../../../src/navigation/deepLinks';
import {rankCandidates} from '../../../src/utils/searchRanking';

test.each([
  'maya_o',
  ' @Maya_O ',
  '\u200emaya_o\u200b',
  '＠ｍａｙａ＿ｏ',
  'maya_o\n',
])('normalizes the handle %j', text => {
  expect(v.parse(handleSchema, text)).toBe('maya_o');
});

test.each(['ab', 'a'.repeat(21), 'maya o', 'maya/o', 'märta'])(
  'rejects the handle %j',
  text => {
    expect(v.is(handleSchema, text)).toBe(false);
  },
);

test.each(['Zoë Kim', 'Zoe\u0308 Kim', ' Zoë\u00a0 Kim\r\n', '\u202eZoë Kim'])(
  'normalizes the name %j',
  text => {
    expect(v.parse(displayNameSchema, text)).toBe('Zoë Kim');
  },
);

test.each(['', '  ', '\u200b\u200d', '\u3164', '😀'.repeat(21)])(
  'rejects the name %j',
  text => {
    expect(v.is(displayNameSchema, text)).toBe(false);
  },
);

test.each(['', 'a/b', '..', '__name__'])('rejects the document id %j', text => {
  expect(v.is(idSchema, text)).toBe(false);
});

describe('search', () => {
  const searchNames = (names, searchText) => {
    const keys = getSearchKeyGroups(searchText).flat();
    const candidates = names.filter(name =>
      keys.some(key => getSearchKeys([name])[key]),
    );
    return rankCandidates(candidates, searchText, name => [name]);
  };

  test.each(['plumer', 'plumbing', 'PLUMBERS', 'pulmber', 'blumber', 'plu'])(
    'finds a plumber by %j',
    searchText => {
      expect(searchNames(['Painter', 'Plumber'], searchText)).toEqual([
        'Plumber',
      ]);
    },
  );

  test('ranks a word form above a match that spans two words', () => {
    expect(searchNames(['Plum grower', 'Plumber'], 'plumbing')[0]).toBe(
      'Plumber',
    );
  });

  test('ignores accents and word order', () => {
    expect(searchNames(['Café Crew', 'Crew'], 'crew cafe')[0]).toBe(
      'Café Crew',
    );
  });

  test.each(['Crew', '!!!', '東京', '🎸'])(
    'ranks the exact name %j first',
    name => {
      expect(searchNames([`${name} two`, name], name)[0]).toBe(name);
    },
  );
});

describe('deep links', () => {
  const SCREENS = [{name: 'Chat', path: 'chats/:chatId'}];

  test.each(['chats/abc', 'chats/abc/', 'chats/abc?userId=other'])(
    'opens %j',
    path => {
      expect(findLinkRoute(path, SCREENS)).toEqual({
        name: 'Chat',
        params: {chatId: 'abc'},
      });
    },
  );

  test.each(['', 'unknown', 'chats/a%2Fb', 'chats/%'])('rejects %j', path => {
    expect(findLinkRoute(path, SCREENS)).toBeNull();
  });
});
