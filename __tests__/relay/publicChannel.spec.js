import {expect, test} from '../support/phones.js';
import {openRadioPair, startTalkingTo} from '../support/radio.js';
import {collectCandidateTypes} from '../support/relay.js';

const collectChannelCandidateTypes = (fixtures, type) =>
  collectCandidateTypes(fixtures.backend, async () => {
    const {alex, maya} = await openRadioPair(fixtures, {type});
    await startTalkingTo(alex, maya);
  });

test('carries a public channel’s audio with only relay candidates', async ({
  backend,
  openPhone,
}) => {
  const types = await collectChannelCandidateTypes(
    {backend, openPhone},
    'public',
  );

  expect(types).toEqual(['relay']);
});

test('lets members of a private channel connect directly', async ({
  backend,
  openPhone,
}) => {
  const types = await collectChannelCandidateTypes(
    {backend, openPhone},
    'private',
  );

  expect(types).toContain('host');
});
