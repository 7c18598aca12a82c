import {MAX_VIEWER_COUNT} from '../../../functions/shared/live';
import {getEncodings, UPLOAD_BUDGET_BPS} from '../../../src/rtc/uploadBudget';

const VIEWER_COUNTS = Array.from(
  {length: MAX_VIEWER_COUNT},
  (_, index) => index + 1,
);

test.each(VIEWER_COUNTS)(
  'leaves 15%% for headers at %i viewers',
  viewerCount => {
    const {audio, video} = getEncodings(viewerCount, 'high');

    expect((audio.maxBitrate + video.maxBitrate) * viewerCount).toBeLessThan(
      UPLOAD_BUDGET_BPS * 0.85,
    );
  },
);

test.each([
  [1, 'high', 1],
  [1, 'standard', 1.5],
  [1, 'low', 2],
  [MAX_VIEWER_COUNT, 'high', 2],
])(
  'scales the video for %i viewers at %s by %d',
  (count, quality, expected) => {
    expect(getEncodings(count, quality).video.scaleResolutionDownBy).toBe(
      expected,
    );
  },
);
