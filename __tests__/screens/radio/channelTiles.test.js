import {act, screen} from '@testing-library/react-native';
import ChannelsScreen from '../../../src/screens/channels/ChannelsScreen';
import {createClip} from '../../support/radioFakes';
import {createRadioFixture, IDLE_STATE} from '../../support/radioSession';
import {renderScreen} from '../../support/renderScreen';

test('shows the online count and the unread clips on a channel’s tile', async () => {
  const fixture = createRadioFixture();
  await renderScreen(ChannelsScreen, fixture.options);
  await screen.findByRole('button', {name: /^Crew, .*1 online/});

  await act(async () => {
    fixture.emitState({...IDLE_STATE, onlineCount: 7});
    fixture.emitClips(['b', 'a'].map(id => createClip(id, {createdAt: 1})));
  });

  expect(
    await screen.findByRole('button', {
      name: /^Crew, .*7 online, 2 unplayed clips/,
    }),
  ).toBeOnTheScreen();
});
