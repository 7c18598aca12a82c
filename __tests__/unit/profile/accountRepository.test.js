import {createAccountRepository} from '../../../src/repositories/account';

jest.mock('firebase/auth', () => ({
  reauthenticateWithCredential: async () => {},
  OAuthProvider: class {
    credential = fields => fields;
  },
}));

const auth = {
  config: {apiScheme: 'https', apiHost: 'auth.test', apiKey: 'key'},
  currentUser: {getIdToken: async () => 'id-token'},
};

const revokeWithResponse = response => {
  jest.spyOn(global, 'fetch').mockResolvedValue(response);
  return createAccountRepository({auth}).revokeAppleCredential({
    authorizationCode: 'code',
  });
};

test('revokes the Apple token by its authorization code', async () => {
  await revokeWithResponse({ok: true});

  expect(JSON.parse(fetch.mock.lastCall[1].body)).toEqual({
    providerId: 'apple.com',
    tokenType: 'CODE',
    token: 'code',
    idToken: 'id-token',
  });
});

test('rejects when the revocation is refused', async () => {
  await expect(revokeWithResponse({ok: false, status: 400})).rejects.toThrow(
    'status 400',
  );
});
