import {screen} from '@testing-library/react-native';
import {DomainError} from '../../../functions/shared/errors';
import PlanScreen from '../../../src/screens/profile/PlanScreen';
import {pressButton} from '../../support/interactions';
import {renderScreen} from '../../support/renderScreen';

test.each([
  ['pending', /Your purchase is pending/],
  ['cancelled', /You weren’t charged/],
  ['failed', /The store couldn’t complete that/],
])('explains a %s purchase', async (purchaseOutcome, expectedText) => {
  await renderScreen(PlanScreen, {deviceState: {purchaseOutcome}});

  await pressButton(/^Get Plus ·/);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('says when there is nothing to restore', async () => {
  await renderScreen(PlanScreen);

  await pressButton('Restore purchase');

  expect(await screen.findByText(/no purchase to restore/)).toBeOnTheScreen();
});

test('offers no purchase without a store', async () => {
  await renderScreen(PlanScreen, {
    deviceState: {purchaseOutcome: 'unavailable'},
  });

  await screen.findByText(/Purchases are unavailable/);

  expect(screen.queryByRole('button', {name: /Get Plus/})).toBeNull();
});

test('queues a paid receipt while the server is unreachable', async () => {
  const error = new DomainError('unavailable', 'No response');
  const {store} = await renderScreen(PlanScreen, {
    deviceState: {login: 'alex'},
    repositories: {callOperation: () => Promise.reject(error)},
  });

  await pressButton(/^Get Plus ·/);

  expect(store.getState().outbox).toMatchObject([
    {type: 'redeemReceipt', payload: {receipt: 'receipt-alex'}},
  ]);
});
