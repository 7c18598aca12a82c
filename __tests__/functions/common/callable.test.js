import {
  callOverHttp,
  createBackend,
  fetchIdToken,
} from '../../support/backend.js';

const backend = createBackend();

test.each(['api', 'updateFloor'])(
  '%s refuses a request without an ID token',
  async functionName => {
    const {error} = await callOverHttp(functionName, {});

    expect(error.status).toBe('UNAUTHENTICATED');
  },
);

test.each(['api', 'updateFloor'])(
  '%s refuses null as its data',
  async functionName => {
    const idToken = await fetchIdToken(await backend.createUser());

    const {error} = await callOverHttp(functionName, null, idToken);

    expect(error.details.code).toBe('invalid-input');
  },
);

test('runs an operation as the user of the ID token', async () => {
  const user = await backend.createUser();
  const request = {name: 'updateProfile', input: {displayName: 'Renamed'}};

  await callOverHttp('api', request, await fetchIdToken(user));

  const {displayName} = await backend.readDocument(`users/${user.userId}`);
  expect(displayName).toBe('Renamed');
});

test('names the invalid field in a refusal', async () => {
  const idToken = await fetchIdToken(await backend.createUser());
  const request = {name: 'updateProfile', input: {displayName: 7}};

  const {error} = await callOverHttp('api', request, idToken);

  expect(error.details).toEqual({
    code: 'invalid-input',
    details: {field: 'displayName'},
  });
});
