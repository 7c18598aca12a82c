import {openWatchedStream} from '../support/livePhones.js';
import {expect, test} from '../support/phones.js';
import {expectRemoteAudio} from '../support/receivedMedia.js';
import {collectCandidateTypes} from '../support/relay.js';

test('carries a stream’s video and audio with only relay candidates', async ({
  backend,
  openPhone,
}) => {
  const types = await collectCandidateTypes(backend, async () => {
    const {viewerPhone} = await openWatchedStream({backend, openPhone});
    await expectRemoteAudio(viewerPhone, 1);
  });

  expect(types).toEqual(['relay']);
});
