import {earshot} from '../../../functions/index.js';
import {readConfig} from '../../../functions/src/config.js';

test('names a missing deployment parameter', () => {
  expect(readConfig).toThrow(
    'Deployment parameter MEDIA_BUCKET_URL is not set',
  );
});

test.each(Object.keys(earshot))(
  'binds the secrets to the function %s',
  name => {
    const {secretEnvironmentVariables} = earshot[name].__endpoint;

    expect(secretEnvironmentVariables).toContainEqual({key: 'SOS_HASH_KEY'});
  },
);

test('has only the callables whose operations ALL_OPERATIONS lists', () => {
  const callableNames = Object.keys(earshot).filter(
    name => earshot[name].__endpoint.callableTrigger,
  );

  expect(callableNames).toEqual(['api', 'updateFloor']);
});
