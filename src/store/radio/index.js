import {
  createClipSender,
  createSendClipHandler,
  SEND_CLIP_JOB_TYPE,
} from '../../outbox/handlers/sendClip';
import {createRadio} from '../../radio/createRadio';
import {createPresence} from '../../radio/presence';
import {createClipRepository} from '../../repositories/clips';
import {createRadioRepository} from '../../repositories/radio';
import {createPeer} from '../../rtc/peer';
import activitySlice from './activitySlice';
import {
  applyAudioMode,
  followNotifiedSpeaker,
  runForegroundService,
} from './audioModeTasks';
import {followJoinedChannels, revealFloorHolders} from './channelTasks';
import {
  createCursorSaver,
  dropObsoleteClips,
  saveCursorsPeriodically,
} from './clipTasks';
import {
  applyCameraSettings,
  guardTransmissions,
  runEngine,
} from './engineTasks';
import heardSlice, {heardSchema} from './heardSlice';
import {clearPresence, reportPresence} from './presenceTasks';
import radioSettingsSlice, {radioSettingsSchema} from './radioSettingsSlice';

export default {
  slices: [radioSettingsSlice, heardSlice, activitySlice],
  persistedSlices: [
    {slice: radioSettingsSlice, schema: radioSettingsSchema},
    {slice: heardSlice, schema: heardSchema},
  ],
  repositories: {radio: createRadioRepository, clips: createClipRepository},
  dependencies: {
    radio: extra =>
      createRadio({
        userId: extra.userId,
        services: extra.services,
        openPeer: options => createPeer(extra.rtc, options),
        updateFloor: extra.repositories.radio.updateFloor,
        sendClip: createClipSender(extra),
      }),
    presence: ({repositories}) => createPresence(repositories.radio),
    saveClipCursors: createCursorSaver,
  },
  jobHandlers: {[SEND_CLIP_JOB_TYPE]: createSendClipHandler},
  tasks: [
    applyAudioMode,
    runEngine,
    guardTransmissions,
    applyCameraSettings,
    dropObsoleteClips,
    followJoinedChannels,
    revealFloorHolders,
    reportPresence,
    saveCursorsPeriodically,
    followNotifiedSpeaker,
    runForegroundService,
  ],
  prepareSignOut: (store, extra) =>
    Promise.all([
      clearPresence(extra),
      extra.saveClipCursors(store.getState()),
    ]),
};
