import {linkWithCredential, reauthenticateWithCredential} from 'firebase/auth';
import {DomainError} from '../../functions/shared/errors';
import {createAuthCredential} from './auth';
import {awaitRequest} from './common/firebaseErrors';

const IOS_BUNDLE_ID = 'app.earshot.mobile';

/**
 * The SDK's revokeAccessToken takes only an access token, and the native Apple
 * sheet yields an authorization code, so this uses the REST API.
 */
const revokeAuthorizationCode = async (auth, authorizationCode) => {
  const {apiScheme, apiHost, apiKey} = auth.config;
  const response = await fetch(
    `${apiScheme}://${apiHost}/v2/accounts:revokeToken?key=${apiKey}`,
    {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'X-Ios-Bundle-Identifier': IOS_BUNDLE_ID,
      },
      body: JSON.stringify({
        providerId: 'apple.com',
        tokenType: 'CODE',
        token: authorizationCode,
        idToken: await auth.currentUser.getIdToken(),
      }),
    },
  );
  if (!response.ok) {
    throw new DomainError(
      'unavailable',
      `accounts:revokeToken returned status ${response.status}`,
    );
  }
};

export const createAccountRepository = ({auth}) => ({
  getProviderIds: () =>
    auth.currentUser?.providerData.map(({providerId}) => providerId) ?? [],

  linkCredential: credential =>
    awaitRequest(
      linkWithCredential(auth.currentUser, createAuthCredential(credential)),
    ),

  /** Rejects if credential belongs to another account. */
  revokeAppleCredential: async credential => {
    await awaitRequest(
      reauthenticateWithCredential(
        auth.currentUser,
        createAuthCredential(credential),
      ),
    );
    await awaitRequest(
      revokeAuthorizationCode(auth, credential.authorizationCode),
    );
  },
});
