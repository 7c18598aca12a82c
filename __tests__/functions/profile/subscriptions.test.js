import {fakeReceiptVerifier} from '../../../dev/fakes/receiptVerifier.js';
import {DAY_MS} from '../../../functions/shared/time.js';
import {expireSubscriptions} from '../../../functions/src/domain/profile/subscriptions.js';
import {rejectingReceiptVerifier} from '../../../functions/src/gateways/receiptVerifier.js';
import {createIsolatedBackend, createUniqueId} from '../../support/backend.js';

const {context, clock, createUser, readDocument} = createIsolatedBackend();

const readPlan = async ({userId}) =>
  (await readDocument(`users/${userId}`)).plan;

const redeemReceipt = (user, receipt = `receipt-${createUniqueId()}`) =>
  user.call('redeemReceipt', {receipt});

const setStoreExpiry = expiresAt => {
  context.receiptVerifier = {
    verifyReceipt: async receipt => ({subscriptionId: receipt, expiresAt}),
  };
};

beforeEach(() => {
  clock.reset();
  context.receiptVerifier = fakeReceiptVerifier;
});

test('grants plus for an accepted receipt', async () => {
  const user = await createUser();

  await redeemReceipt(user);

  expect(await readPlan(user)).toBe('plus');
});

test('grants nothing with the production verifier', async () => {
  const user = await createUser();
  context.receiptVerifier = rejectingReceiptVerifier;

  await expect(redeemReceipt(user)).rejects.toMatchObject({
    code: 'receipt-rejected',
  });
  expect(await readPlan(user)).toBe('free');
});

test('refuses an expired receipt', async () => {
  setStoreExpiry(clock.now() - 1);

  await expect(redeemReceipt(await createUser())).rejects.toMatchObject({
    code: 'receipt-expired',
  });
});

test('gives a receipt to one of two simultaneous accounts', async () => {
  const users = [await createUser(), await createUser()];

  await Promise.allSettled(
    users.map(user => redeemReceipt(user, 'receipt-shared')),
  );

  expect((await Promise.all(users.map(readPlan))).sort()).toEqual([
    'free',
    'plus',
  ]);
});

test('accepts the same receipt again from its account', async () => {
  const user = await createUser();
  await redeemReceipt(user, 'receipt-restored');

  await expect(redeemReceipt(user, 'receipt-restored')).resolves.toBeNull();
});

test('keeps plus for the period of a later receipt of the subscription', async () => {
  const user = await createUser();
  const expiriesByReceipt = {
    first: clock.now() + DAY_MS,
    second: clock.now() + 31 * DAY_MS,
  };
  context.receiptVerifier = {
    verifyReceipt: async receipt => ({
      subscriptionId: user.userId,
      expiresAt: expiriesByReceipt[receipt],
    }),
  };
  await redeemReceipt(user, 'first');
  await redeemReceipt(user, 'second');
  clock.advance(2 * DAY_MS);

  await expireSubscriptions(context);

  expect(await readPlan(user)).toBe('plus');
});

test.each([
  ['ended', 1, 'free'],
  ['renewed', 31, 'plus'],
])(
  'after the paid period, a subscription that %s (%i days) gives %s',
  async (_, dayCount, expected) => {
    const user = await createUser();
    setStoreExpiry(clock.now() + DAY_MS);
    await redeemReceipt(user);
    setStoreExpiry(clock.now() + dayCount * DAY_MS);
    clock.advance(2 * DAY_MS);

    await Promise.all([context, context].map(expireSubscriptions));

    expect(await readPlan(user)).toBe(expected);
  },
);
