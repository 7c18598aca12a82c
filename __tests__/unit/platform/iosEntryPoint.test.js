import {captureSignInRequest, loadEntryPoint} from '../../support/entryPoint';

test('mounts and sends the Apple credential to Firebase', async () => {
  const {url, body} = await captureSignInRequest(
    loadEntryPoint('index'),
    'Apple',
  );

  expect(url).toContain('accounts:signInWithIdp?key=api-key');
  expect(body).toContain('id_token=apple-token&providerId=apple.com&nonce=');
});
