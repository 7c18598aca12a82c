import * as v from 'valibot';
import {DomainError} from '../../shared/errors.js';
import {
  consumeRateLimit,
  createBurstLimiter,
} from '../domain/common/rateLimits.js';

export const BURST_LIMIT = {maxCount: 300, windowMs: 10000};

const consumeBurstLimit = createBurstLimiter(BURST_LIMIT);

const parseInput = (schema, input) => {
  const result = v.safeParse(schema, input, {abortEarly: true});
  if (!result.success) {
    // The received value stays out of the message: it can be a phone number.
    const [issue] = result.issues;
    const field = v.getDotPath(issue) ?? 'input';
    throw new DomainError(
      'invalid-input',
      `${field} failed the "${issue.type}" validation`,
      {field},
    );
  }
  return result.output;
};

/** Authenticates, validates and rate-limits a request, then runs its handler. */
export const executeOperation = async (
  context,
  operations,
  {userId, name, input},
) => {
  if (!userId) {
    throw new DomainError('unauthenticated', 'The request has no ID token');
  }
  consumeBurstLimit(userId, Date.now());
  if (typeof name !== 'string' || !Object.hasOwn(operations, name)) {
    throw new DomainError('invalid-input', 'name is not a known operation');
  }
  const {schema, rateLimit, handler} = operations[name];
  const parsedInput = parseInput(schema, input);
  if (rateLimit) {
    await consumeRateLimit(context, `${userId}_${name}`, rateLimit);
  }
  return (await handler(context, userId, parsedInput)) ?? null;
};
