import {onCall} from 'firebase-functions/https';
import {createFunctions} from '../../functions/src/createFunctions.js';
import {createDevContext} from './createDevContext.js';

let baselineContext;

export const earshot = createFunctions(createDevContext);

/** The least that a floor grant can do. It is the benchmarks' baseline. */
export const compareAndSet = onCall(async ({auth}) => {
  baselineContext ??= createDevContext();
  const snapshot = await baselineContext.db.doc('baselines/floor').get();
  await snapshot.ref.update(
    {holderId: auth.uid, startedAt: new Date()},
    {lastUpdateTime: snapshot.updateTime},
  );
});
