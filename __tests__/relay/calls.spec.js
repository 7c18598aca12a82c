import {connectCall, openCallPhones} from '../support/callPhones.js';
import {expect, test} from '../support/phones.js';
import {
  expectRemoteAudio,
  expectRemoteVideos,
} from '../support/receivedMedia.js';
import {collectCandidateTypes} from '../support/relay.js';

/** Runs in the page. Simulates a network on which only the app's relay is reachable. */
const blockDirectRoutes = () => {
  const {setLocalDescription} = RTCPeerConnection.prototype;
  RTCPeerConnection.prototype.setLocalDescription = function (...args) {
    this.setConfiguration({
      ...this.getConfiguration(),
      iceTransportPolicy: 'relay',
    });
    return setLocalDescription.apply(this, args);
  };
};

test('carries a video call through the relay without a direct route', async ({
  backend,
  openPhone,
}) => {
  const {phones} = await openCallPhones({backend, openPhone});
  await Promise.all(phones.map(({page}) => page.evaluate(blockDirectRoutes)));

  const types = await collectCandidateTypes(backend, () =>
    connectCall(phones, 'Video call'),
  );

  await Promise.all(phones.map(phone => expectRemoteVideos(phone, 1)));
  await Promise.all(phones.map(phone => expectRemoteAudio(phone, 1)));
  expect(types).toEqual(['relay']);
});
