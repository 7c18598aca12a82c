import {createHash} from 'node:crypto';
import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {signInAsync} from 'expo-apple-authentication';
import {createSignInServices} from '../../../src/platform/signIn';

jest.mock('expo-apple-authentication', () => ({signInAsync: jest.fn()}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: require('../../support/nativeStubs').createNativeStub(),
}));

const {signIn: apple, linkedSignIn: google} = createSignInServices({});

test('sends Apple the hash of the nonce that it returns', async () => {
  signInAsync.mockResolvedValue({
    identityToken: 'token',
    authorizationCode: 'code',
  });

  const {rawNonce, ...credential} = await apple.getCredential();

  expect(signInAsync).toHaveBeenLastCalledWith({
    nonce: createHash('sha256').update(rawNonce).digest('hex'),
  });
  expect(credential).toEqual({
    providerId: 'apple.com',
    idToken: 'token',
    authorizationCode: 'code',
  });
});

test('returns null if the user cancels Apple sign-in', async () => {
  signInAsync.mockRejectedValue({code: 'ERR_REQUEST_CANCELED'});

  expect(await apple.getCredential()).toBeNull();
});

test('rejects any other Apple error', async () => {
  signInAsync.mockRejectedValue({code: 'ERR_REQUEST_FAILED'});

  await expect(apple.getCredential()).rejects.toEqual({
    code: 'ERR_REQUEST_FAILED',
  });
});

test.each([
  [
    {type: 'success', data: {idToken: 'token'}},
    {providerId: 'google.com', idToken: 'token'},
  ],
  [{type: 'cancelled', data: null}, null],
])('converts the Google response %j', async (response, expectedCredential) => {
  GoogleSignin.signIn.mockResolvedValue(response);

  expect(await google.getCredential()).toEqual(expectedCredential);
});
