import {sosJobHandlers} from '../../outbox/handlers/sos';
import {createSosRepository} from '../../repositories/sos';
import {createEmitter} from '../../utils/emitter';
import {observeListener} from '../common/observers';
import {
  observeOwnEvents,
  runRequiredJob,
  startJobSupervision,
} from './alertSynchronization';
import {startCountdownTimer} from './countdown';
import {
  startPermissionPrompt,
  startPositionTracking,
  startPositionUploads,
} from './locationSharing';
import {startPauseReminder} from './pauseReminder';
import {createPositionTracker} from './positionTracker';
import {observeReceivedEvents, startAlertPresentation} from './receivedAlerts';
import {getSosContacts} from './sosEndpoints';
import sosSlice, {sosSchema} from './sosSlice';
import {openOwnAlert} from './sosThunks';

/** Returns to an SOS that a restart interrupted, and keeps the contacts loaded. */
const restoreAlert = store => {
  store.dispatch(openOwnAlert());
  return observeListener(store, getSosContacts);
};

export default {
  slices: [sosSlice],
  persistedSlices: [{slice: sosSlice, schema: sosSchema}],
  repositories: {sos: createSosRepository},
  dependencies: {
    sosTracker: createPositionTracker,
    sosResponses: createEmitter,
  },
  jobHandlers: sosJobHandlers,
  launchTasks: [
    restoreAlert,
    observeOwnEvents,
    startCountdownTimer,
    startPositionTracking,
    startJobSupervision,
    startPositionUploads,
    startPermissionPrompt,
    startPauseReminder,
  ],
  tasks: [observeReceivedEvents, startAlertPresentation],
  prepareSignOut: runRequiredJob,
};
