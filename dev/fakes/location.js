import {assertPermission} from './device.js';

export const createFakeLocation = device => {
  let stopObserving = null;
  const measurePosition = position => ({measuredAt: Date.now(), ...position});

  return {
    getCurrentPosition: async () => {
      assertPermission(device, 'location');
      const {position} = device.getState();
      return position ? measurePosition(position) : new Promise(() => {});
    },
    getLastKnownPosition: async () => {
      assertPermission(device, 'location');
      return device.getState().lastKnownPosition;
    },
    startTracking: async onPosition => {
      assertPermission(device, 'location');
      stopObserving?.();
      device.emitEvent('trackingStarted');
      stopObserving = device.observeState(
        ({position}) => position && onPosition(measurePosition(position)),
      );
    },
    stopTracking: async () => {
      stopObserving?.();
      device.emitEvent('trackingStopped');
    },
  };
};
