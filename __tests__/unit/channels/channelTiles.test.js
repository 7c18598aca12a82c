import {describeChannelTile} from '../../../src/utils/channelTiles';

const CHANNEL = {
  name: 'Crew',
  type: 'private',
  org: null,
  inviteCode: 'K7M2QX9P',
  memberCount: 6,
};
const STATE = {
  isRadioOn: true,
  isOnline: true,
  isConnected: true,
  onlineCount: 3,
  unreadCount: 0,
};
const SPEAKER = {speakerId: 'maya', speakerName: 'Maya Okafor'};

const describeTile = changes =>
  describeChannelTile(CHANNEL, {...STATE, ...changes});

test.each([
  ['Listening', {}],
  ['Maya is talking', SPEAKER],
  ['You’re on air', {...SPEAKER, isTransmitting: true}],
  ['Muted', {...SPEAKER, isMuted: true}],
  ['Connecting', {isConnected: false}],
  ['Offline', {...SPEAKER, isOnline: false}],
  ['Radio off', {...SPEAKER, isRadioOn: false}],
])('reports the status "%s"', (expected, changes) => {
  expect(describeTile(changes).status.text).toBe(expected);
});

test.each([{isConnected: false}, {isRadioOn: false}])(
  'replaces the unknown online count with the member count for %j',
  changes => {
    expect(describeTile(changes).headcount).toBe('6 members');
  },
);

test('includes everything on the tile in its accessibility label', () => {
  expect(describeTile({unreadCount: 2}).label).toBe(
    'Crew, Private, Listening, 3 online, 2 unplayed clips, code K 7 M 2 Q X 9 P',
  );
});
