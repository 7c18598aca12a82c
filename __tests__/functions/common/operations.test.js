import * as v from 'valibot';
import {BURST_LIMIT} from '../../../functions/src/controllers/executeOperation.js';
import {
  consumeRateLimit,
  createBurstLimiter,
} from '../../../functions/src/domain/common/rateLimits.js';
import {createIsolatedBackend} from '../../support/backend.js';
import {
  ALL_OPERATIONS,
  callAnyOperation,
  listSchemas,
} from '../../support/allOperations.js';

const {context, clock, createUser} = createIsolatedBackend();

const INVALID_VALUES = {
  'a nested object': {nested: {value: [null]}},
  'an oversized string': 'x'.repeat(1000000),
  'an oversized array': Array(100000).fill('x'),
  'an oversized number': 1e300,
};

const SIZE_LIMIT_TYPES = ['max_length', 'max_entries'];

// A field with a fallback replaces the value, so that an SOS is never refused.
const isAccepted = (schema, value) => {
  const {success, output} = v.safeParse(schema, value);
  return success && output !== v.getFallback(schema);
};

let user;

beforeAll(async () => {
  user = await createUser();
});

describe.each(Object.keys(ALL_OPERATIONS))('%s', name => {
  const schemas = listSchemas(ALL_OPERATIONS[name].schema);
  const fields = schemas.flatMap(({path, schema}) =>
    Object.entries(schema.entries ?? {}).map(([key, entry]) => ({
      path: `${path}.${key}`,
      schema: entry,
    })),
  );

  test('refuses input that is not an object', async () => {
    await expect(
      callAnyOperation(context, user, name, 'text'),
    ).rejects.toMatchObject({
      code: 'invalid-input',
    });
  });

  test('has no field, at any depth, that accepts an oversized or mistyped value', () => {
    const acceptedCases = fields.flatMap(({path, schema}) =>
      Object.entries(INVALID_VALUES)
        .filter(([, value]) => isAccepted(schema, value))
        .map(([description]) => `${path} accepts ${description}`),
    );

    expect(acceptedCases).toEqual([]);
  });

  test('has no id that accepts a document path', () => {
    const paths = fields
      .filter(({path}) => /Ids?$/.test(path))
      .filter(({schema}) => v.is(schema, 'a/b/c') || v.is(schema, ['a/b/c']))
      .map(({path}) => path);

    expect(paths).toEqual([]);
  });

  test('has no array or record without a size limit', () => {
    const paths = schemas
      .filter(({schema}) => ['array', 'record'].includes(schema.type))
      .filter(
        ({schema}) =>
          !schema.pipe?.some(({type}) => SIZE_LIMIT_TYPES.includes(type)),
      )
      .map(({path}) => path);

    expect(paths).toEqual([]);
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
