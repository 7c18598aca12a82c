import {act, screen} from '@testing-library/react-native';
import ChannelTile from '../../../src/components/channels/ChannelTile';
import ChannelsScreen from '../../../src/screens/channels/ChannelsScreen';
import {createClip} from '../../support/radioFakes';
import {
  createRadioFixture,
  CREW,
  GATE,
  IDLE_STATE,
} from '../../support/radioSession';
import {renderScreen} from '../../support/renderScreen';
import {trackRowRenders} from '../../support/rowRenders';

const createFloor = () => ({
  holderId: 'maya',
  transmissionId: 'maya-1',
  startedAt: Date.now(),
  heartbeatAt: Date.now(),
});

test.each([
  ['7 online', ({emitState}) => emitState({...IDLE_STATE, onlineCount: 7})],
  [
    'Maya is talking',
    ({emitState}) => emitState({...IDLE_STATE, floor: createFloor()}),
  ],
  [
    '1 unplayed clip',
    ({emitClips}) => emitClips([createClip('first', {createdAt: 1})]),
  ],
  [
    'Night Crew',
    ({emitChannels}) => emitChannels([{...CREW, name: 'Night Crew'}, GATE]),
  ],
])('renders one tile for the change to "%s"', async (text, emitChange) => {
  const fixture = createRadioFixture();
  const {clearRenders, getRenderedIds} = trackRowRenders(
    ChannelTile,
    ({channel}) => channel.id,
  );
  await renderScreen(ChannelsScreen, fixture.options);
  await screen.findByRole('button', {name: /^Gate, .*1 online/});
  clearRenders();

  await act(async () => emitChange(fixture));

  await screen.findByRole('button', {name: new RegExp(text)});
  expect(getRenderedIds()).toEqual([CREW.id]);
});
