import * as v from 'valibot';
import {positionSchema} from '../../../functions/shared/sos';
import {createEmitter} from '../../utils/emitter';
import {createSerialQueue, ignoreError} from '../../utils/promises';

export const POSITION_INTERVAL_MS = 30000;

/**
 * Holds the best known position while it is started. Nothing waits for the
 * provider, which can fail or never answer.
 */
export const createPositionTracker = ({services: {location}}) => {
  const changes = createEmitter();
  const runInOrder = createSerialQueue();
  let position = null;
  let timer = null;
  let isTracking = false;

  const handlePosition = nextPosition => {
    // The server would refuse the whole alert for an invalid position.
    if (timer !== null && v.is(positionSchema, nextPosition)) {
      position = nextPosition;
      changes.emit(position);
    }
  };

  const requestPosition = () => {
    // Tracking fails while location is switched off, so it is started again.
    if (!isTracking) {
      isTracking = true;
      runInOrder(() => location.startTracking(handlePosition)).catch(() => {
        isTracking = false;
      });
    }
    location.getCurrentPosition().then(handlePosition, ignoreError);
  };

  return {
    subscribe: changes.subscribe,
    getPosition: () => position,

    startTracker: () => {
      timer = setInterval(requestPosition, POSITION_INTERVAL_MS);
      location
        .getLastKnownPosition()
        .then(
          lastPosition => handlePosition(position ?? lastPosition),
          ignoreError,
        );
      requestPosition();
    },

    stopTracker: () => {
      clearInterval(timer);
      timer = null;
      isTracking = false;
      position = null;
      changes.emit(position);
      runInOrder(() => location.stopTracking()).catch(ignoreError);
    },
  };
};
