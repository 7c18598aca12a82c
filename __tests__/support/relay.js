/** Returns the candidate types in every signal that is written during runScenario. */
export const collectCandidateTypes = async ({db}, runScenario) => {
  const payloads = [];
  const unsubscribe = db
    .collectionGroup('signals')
    .where('updatedAt', '>=', new Date())
    .onSnapshot(({docs}) =>
      payloads.push(...docs.map(signal => signal.get('payload'))),
    );
  await runScenario().finally(unsubscribe);
  const matches = payloads.join().matchAll(/ typ (\w+)/g);
  return [...new Set([...matches].map(([, candidateType]) => candidateType))];
};
