import {httpsCallable} from 'firebase/functions';
import {createCallables} from '../../../src/repositories/common/callables';

jest.mock('firebase/functions', () => ({httpsCallable: jest.fn()}));

const TOKEN_ERROR = {code: 'functions/unauthenticated', message: 'Expired'};

const callAsAlex = (callable, currentUser) => {
  httpsCallable.mockReturnValue(callable);
  const auth = {
    authStateReady: async () => {},
    currentUser: {uid: 'alex', getIdToken: async () => {}, ...currentUser},
  };
  return createCallables({auth}, 'alex').callOperation('getServerTime');
};

test('refreshes an ID token that the server rejects, and repeats the call', async () => {
  let isTokenValid = false;
  const getIdToken = async forceRefresh => (isTokenValid = forceRefresh);
  const callable = async () =>
    isTokenValid ? {data: 'result'} : Promise.reject(TOKEN_ERROR);

  expect(await callAsAlex(callable, {getIdToken})).toBe('result');
});

test('fails when the server also rejects the new ID token', async () => {
  const callable = jest.fn().mockRejectedValue(TOKEN_ERROR);

  await expect(callAsAlex(callable)).rejects.toMatchObject({
    code: 'unauthenticated',
  });

  expect(callable).toHaveBeenCalledTimes(2);
});

test('sends nothing once another account is signed in', async () => {
  const callable = jest.fn();

  await expect(callAsAlex(callable, {uid: 'maya'})).rejects.toMatchObject({
    code: 'unauthenticated',
  });

  expect(callable).not.toHaveBeenCalled();
});
