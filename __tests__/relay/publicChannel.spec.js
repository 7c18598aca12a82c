import {expect, test} from '../support/phones.js';
import {openRadioPair, startTalkingTo} from '../support/radio.js';

/** Returns the candidate types in every signal between two phones. */
const collectCandidateTypes = async (fixtures, type) => {
  const payloads = [];
  const startedAt = new Date();
  const unsubscribe = fixtures.backend.db
    .collectionGroup('signals')
    .where('updatedAt', '>=', startedAt)
    .onSnapshot(({docs}) =>
      payloads.push(...docs.map(signal => signal.get('payload'))),
    );
  const {alex, maya} = await openRadioPair(fixtures, {type});
  await startTalkingTo(alex, maya);
  unsubscribe();
  const matches = payloads.join().matchAll(/ typ (\w+)/g);
  return [...new Set([...matches].map(([, candidateType]) => candidateType))];
};

test('carries a public channel’s audio with only relay candidates', async ({
  backend,
  openPhone,
}) => {
  const types = await collectCandidateTypes({backend, openPhone}, 'public');

  expect(types).toEqual(['relay']);
});

test('lets members of a private channel connect directly', async ({
  backend,
  openPhone,
}) => {
  const types = await collectCandidateTypes({backend, openPhone}, 'private');

  expect(types).toContain('host');
});
