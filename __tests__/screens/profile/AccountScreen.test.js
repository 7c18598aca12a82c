import {screen} from '@testing-library/react-native';
import AccountScreen from '../../../src/screens/profile/AccountScreen';
import {pressButton} from '../../support/interactions';
import {renderScreen} from '../../support/renderScreen';

/** Renders the screen as on iOS, and returns the names of the requests made. */
const renderWithApple = async appleCredential => {
  const requestNames = [];
  const providerIds = ['apple.com'];
  await renderScreen(AccountScreen, {
    services: {
      signIn: {
        providerName: 'Apple',
        getCredential: async () => appleCredential,
      },
      linkedSignIn: {
        getCredential: async () => ({providerId: 'google.com'}),
        signOut: async () => {},
      },
    },
    repositories: {
      callOperation: async name =>
        name === 'deleteAccount'
          ? requestNames.push(name)
          : new Promise(() => {}),
      auth: {signOut: async () => {}},
      account: {
        getProviderIds: () => providerIds,
        linkCredential: async ({providerId}) => providerIds.push(providerId),
        revokeAppleCredential: async () => requestNames.push('revoke'),
      },
    },
  });
  return requestNames;
};

test('links a Google account', async () => {
  await renderWithApple();

  await pressButton('Link');

  expect(await screen.findByText('Linked')).toBeOnTheScreen();
});

test.each([
  [
    'revokes the Apple token before the deletion',
    {authorizationCode: 'code'},
    ['revoke', 'deleteAccount'],
  ],
  ['deletes nothing if the Apple sheet is cancelled', null, []],
])('%s', async (_, appleCredential, expected) => {
  const requestNames = await renderWithApple(appleCredential);
  await pressButton('Delete account');

  await pressButton('Delete forever');

  expect(requestNames).toEqual(expected);
});
