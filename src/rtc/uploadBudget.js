export const UPLOAD_BUDGET_BPS = 4000000;

const AUDIO_BPS = 32000;
// IP, UDP, relay and SRTP headers of 50 audio packets a second, and RTCP.
const FIXED_OVERHEAD_BPS = 36000;
// The remainder covers video packet headers, key frames and retransmissions.
const VIDEO_PAYLOAD_FRACTION = 0.85;

const VIDEO_BPS_BY_QUALITY = {
  high: 1200000,
  standard: 600000,
  low: 200000,
};

const VIDEO_FORMATS = [
  {minBitrate: 900000, scaleResolutionDownBy: 1, maxFramerate: 24},
  {minBitrate: 400000, scaleResolutionDownBy: 1.5, maxFramerate: 24},
  {minBitrate: 0, scaleResolutionDownBy: 2, maxFramerate: 15},
];

/** Returns the encodings that fit peerCount copies into UPLOAD_BUDGET_BPS. */
export const getEncodings = (peerCount, quality) => {
  const peerBudgetBps = UPLOAD_BUDGET_BPS / Math.max(1, peerCount);
  const maxBitrate = Math.min(
    VIDEO_BPS_BY_QUALITY[quality],
    Math.floor(
      (peerBudgetBps - AUDIO_BPS - FIXED_OVERHEAD_BPS) * VIDEO_PAYLOAD_FRACTION,
    ),
  );
  const {minBitrate, ...format} = VIDEO_FORMATS.find(
    candidate => maxBitrate >= candidate.minBitrate,
  );
  return {audio: {maxBitrate: AUDIO_BPS}, video: {maxBitrate, ...format}};
};
