import * as v from 'valibot';
import {BURST_LIMIT} from '../../../functions/src/controllers/executeOperation.js';
import {operations} from '../../../functions/src/controllers/index.js';
import {
  consumeRateLimit,
  createBurstLimiter,
} from '../../../functions/src/domain/common/rateLimits.js';
import {createIsolatedBackend} from '../../support/backend.js';

const {context, clock, createUser} = createIsolatedBackend();

const INVALID_VALUES = {
  'a nested object': {nested: {value: [null]}},
  'an oversized string': 'x'.repeat(1000000),
  'an oversized array': Array(100000).fill('x'),
  'an oversized number': 1e300,
};

const getFieldSchemas = schema =>
  schema.entries
    ? Object.entries(schema.entries)
    : schema.options.flatMap(getFieldSchemas);

// A field with a fallback replaces the value, so that an SOS is never refused.
const isAccepted = (schema, value) => {
  const {success, output} = v.safeParse(schema, value);
  return success && output !== v.getFallback(schema);
};

let user;

beforeAll(async () => {
  user = await createUser();
});

describe.each(Object.keys(operations))('%s', name => {
  test('refuses input that is not an object', async () => {
    await expect(user.call(name, 'text')).rejects.toMatchObject({
      code: 'invalid-input',
    });
  });

  test('has no field that accepts an oversized or mistyped value', () => {
    const acceptedCases = getFieldSchemas(operations[name].schema).flatMap(
      ([field, schema]) =>
        Object.entries(INVALID_VALUES)
          .filter(([, value]) => isAccepted(schema, value))
          .map(([description]) => `${field} accepts ${description}`),
    );

    expect(acceptedCases).toEqual([]);
  });
});

test.each(['constructor', '', null])(
  'refuses the operation name %j',
  async name => {
    await expect(user.call(name)).rejects.toMatchObject({
      code: 'invalid-input',
    });
  },
);

test('refuses a burst from one user', async () => {
  const client = await createUser();

  // The burst can span two windows.
  const results = await Promise.allSettled(
    Array.from({length: 2 * BURST_LIMIT.maxCount + 1}, () =>
      client.call('getServerTime'),
    ),
  );

  expect(results.map(({reason}) => reason?.code)).toContain('rate-limited');
});

test('admits a key again in the next burst window', () => {
  const consumeLimit = createBurstLimiter({maxCount: 1, windowMs: 1000});
  consumeLimit('user', 0);

  expect(() => consumeLimit('user', 1000)).not.toThrow();
});

test('admits at most maxCount parallel calls', async () => {
  clock.setTime(0);

  const results = await Promise.allSettled(
    Array.from({length: 10}, () =>
      consumeRateLimit(context, 'key', {maxCount: 3, windowMs: 1000}),
    ),
  );

  expect(
    results.filter(({reason}) => reason?.code === 'rate-limited').length,
  ).toBeGreaterThanOrEqual(7);
});
