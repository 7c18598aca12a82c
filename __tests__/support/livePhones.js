import {createUniqueId} from './backend.js';
import {createStreamUser} from './live.js';
import {expectRemoteVideos} from './receivedMedia.js';

export const openLiveSection = async phone => {
  await phone.openTab('Feed');
  await phone.getByRole('radio', 'Live').click();
};

export const openStreamForm = async (phone, title) => {
  await openLiveSection(phone);
  await phone.getButton('Go live').click();
  await phone.getField('Title').fill(title);
};

/** localTime has the form `2030-01-31T19:30`. */
export const chooseStartTime = async (phone, localTime) => {
  await phone.getButton(/^Start time/).click();
  await phone.page.getByLabel('Date and time').fill(localTime);
  await phone.getButton('Set time').click();
};

/** Starts the stream whose form or details are open. */
export const goLive = async phone => {
  await phone.getButton('Preview camera').click();
  await phone.getButton('Go live').click();
  await phone.getButton('End').waitFor();
};

/** Returns `{host, hostPhone, streamId}` of a public stream that sends video. */
export const openBroadcast = async ({backend, openPhone}, title) => {
  const host = await createStreamUser(backend, {displayName: 'Priya Shah'});
  const hostPhone = await openPhone(host);
  await openStreamForm(hostPhone, title);
  await goLive(hostPhone);
  const {docs} = await backend.db
    .collection('liveStreams')
    .where('hostId', '==', host.userId)
    .get();
  return {host, hostPhone, streamId: docs[0].id};
};

/** Like openBroadcast, plus a viewerPhone that decodes the host's frames. */
export const openWatchedStream = async ({backend, openPhone}) => {
  const title = `Sound check ${createUniqueId()}`;
  const [broadcast, viewerPhone] = await Promise.all([
    openBroadcast({backend, openPhone}, title),
    createStreamUser(backend).then(viewer => openPhone(viewer)),
  ]);
  await openLiveSection(viewerPhone);
  await viewerPhone.getText(title).click();
  await expectRemoteVideos(viewerPhone, 1);
  return {...broadcast, viewerPhone};
};
