import {expect} from './phones.js';

const MIN_FRAME_COUNT = 3;

/** Runs in the page. Counts the displayed remote tracks that have decoded frames. */
const countRemoteVideos = minFrameCount => {
  const remoteTracks = [...window.openConnections]
    .flatMap(connection => connection.getReceivers())
    .map(({track}) => track);
  return [...document.querySelectorAll('video')].filter(
    video =>
      remoteTracks.includes(video.srcObject?.getVideoTracks()[0]) &&
      video.getVideoPlaybackQuality().totalVideoFrames >= minFrameCount,
  ).length;
};

/** Returns the WebRTC statistics of type from every open connection. */
export const readStatistics = ({page}, type) =>
  page.evaluate(async expectedType => {
    const reports = await Promise.all(
      [...window.openConnections].map(connection => connection.getStats()),
    );
    return reports
      .flatMap(report => [...report.values()])
      .filter(statistics => statistics.type === expectedType);
  }, type);

export const expectRemoteVideos = ({page}, expectedCount) =>
  expect
    .poll(() => page.evaluate(countRemoteVideos, MIN_FRAME_COUNT))
    .toBe(expectedCount);

/** Waits until phone has played audible sound from expectedCount connections. */
export const expectRemoteAudio = async (phone, expectedCount) => {
  await expect
    .poll(async () =>
      (await readStatistics(phone, 'inbound-rtp')).filter(
        ({totalAudioEnergy}) => totalAudioEnergy > 0.001,
      ),
    )
    .toHaveLength(expectedCount);
  await expect
    .poll(async () => (await phone.getEvents('liveAudioStarted')).length)
    .toBeGreaterThanOrEqual(expectedCount);
};

export const expectMediaReleased = ({page}) =>
  expect
    .poll(() =>
      page.evaluate(() => {
        const countOpenTracks = source =>
          window.device.getEvents(`${source}Opened`).length -
          window.device.getEvents(`${source}Closed`).length;
        return {
          microphoneCount: countOpenTracks('microphone'),
          cameraCount: countOpenTracks('camera'),
          connectionCount: window.openConnections.size,
        };
      }),
    )
    .toEqual({microphoneCount: 0, cameraCount: 0, connectionCount: 0});
