import {createHash} from 'node:crypto';
import {DomainError} from '../../../shared/errors.js';
import {
  createIfAbsent,
  deleteMatches,
  forEachSnapshot,
  readDocument,
  readQuery,
} from '../common/documents.js';
import {requireUser} from '../common/users.js';

const queryUserSubscriptions = (db, userId) =>
  db.collection('subscriptions').where('userId', '==', userId);

/** The only writer of `plan`. A subscription document exists while it is paid. */
const updatePlan = ({db}, userId, expiredReference) =>
  db.runTransaction(async transaction => {
    const userReference = db.doc(`users/${userId}`);
    const user = await readDocument(userReference, transaction);
    const subscriptions = await readQuery(
      queryUserSubscriptions(db, userId).limit(2),
      transaction,
    );
    const isPaid = subscriptions.some(({id}) => id !== expiredReference?.id);
    if (expiredReference) {
      transaction.delete(expiredReference);
    }
    if (user) {
      transaction.update(userReference, {plan: isPaid ? 'plus' : 'free'});
    }
  });

export const redeemReceipt = async (context, userId, {receipt}) => {
  const {db, clock, receiptVerifier} = context;
  await requireUser(context, userId);
  const purchase = await receiptVerifier.verifyReceipt(receipt);
  if (!purchase) {
    throw new DomainError('receipt-rejected', 'The verifier rejected receipt');
  }
  if (purchase.expiresAt <= clock.now()) {
    throw new DomainError(
      'receipt-expired',
      `receipt expired at ${purchase.expiresAt}`,
    );
  }

  const id = createHash('sha256').update(purchase.subscriptionId).digest('hex');
  const reference = db.doc(`subscriptions/${id}`);
  const expiresAt = new Date(purchase.expiresAt);
  await createIfAbsent(reference, {userId, receipt, expiresAt});
  const subscription = await readDocument(reference);
  if (subscription.userId !== userId) {
    throw new DomainError(
      'receipt-in-use',
      `Subscription "${id}" belongs to another account`,
    );
  }
  if (purchase.expiresAt > subscription.expiresAt) {
    await reference.update({receipt, expiresAt});
  }
  await updatePlan(context, userId);
};

/** Extends each expired subscription that was renewed, and ends the others. */
export const expireSubscriptions = context => {
  const {db, clock, receiptVerifier} = context;
  return forEachSnapshot(
    db
      .collection('subscriptions')
      .where('expiresAt', '<=', new Date(clock.now())),
    async snapshot => {
      const {userId, receipt} = snapshot.data();
      const purchase = await receiptVerifier.verifyReceipt(receipt);
      await (purchase?.expiresAt > clock.now()
        ? snapshot.ref.update({expiresAt: new Date(purchase.expiresAt)})
        : updatePlan(context, userId, snapshot.ref));
    },
  );
};

/** Releases the user's receipts, so that a new account can restore them. */
export const deleteUserSubscriptions = ({db}, userId) =>
  deleteMatches(queryUserSubscriptions(db, userId));
