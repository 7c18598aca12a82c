import {screen} from '@testing-library/react-native';
import SenderName from '../../../src/components/chats/SenderName';
import * as userHooks from '../../../src/hooks/auth/useUser';
import {renderScreen} from '../../support/renderScreen';

test('reserves a line of text while the profile loads', async () => {
  jest.spyOn(userHooks, 'useUser').mockReturnValue({displayName: ''});

  await renderScreen(() => <SenderName userId="maya" />);

  expect(
    screen.getByText('\u00a0', {normalizer: text => text}),
  ).toBeOnTheScreen();
});
