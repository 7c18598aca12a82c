import {DomainError} from '../../functions/shared/errors.js';
import {createEmitter} from '../../src/utils/emitter.js';

// 555-01xx numbers are reserved for fiction.
const CONTACTS = [
  ['Lena Kim', 'mobile', '(206) 555-0142'],
  ['Daniel Okafor', 'mobile', '+1 415 555 0178'],
  ['Grandma Rosa', 'home', '206.555.0119'],
].map(([name, label, number]) => ({
  id: name,
  name,
  phoneNumbers: [{label, number}],
}));

/** What the preview's controls and the tests can change about a phone. */
export const DEFAULT_DEVICE_STATE = {
  // The test login that the sign-in button uses.
  login: null,
  // The app settings at first launch, such as `{talkMode: 'tap'}`.
  settings: null,
  // The logins whose recovery code is in the simulated iCloud Keychain.
  syncedLogins: [],
  isOnline: true,
  networkType: 'wifi',
  deniedPermissions: [],
  // The permissions that the app has not requested yet.
  undeterminedPermissions: [],
  // `normal`, `slow` or `failing`
  uploadMode: 'normal',
  // With null, the location provider never answers.
  position: {lat: 47.6062, lng: -122.3321, accuracyM: 8},
  lastKnownPosition: null,
  availableRoutes: ['speaker', 'earpiece'],
  isAudioInterrupted: false,
  isWebRtcBlocked: false,
  // `purchased`, `pending`, `cancelled`, `failed` or `unavailable`
  purchaseOutcome: 'purchased',
  contacts: CONTACTS,
  fontScale: 1,
  regionCode: 'US',
  timeZone: 'America/Los_Angeles',
};

/**
 * Returns a simulated phone. Stand-in services read its state and record what
 * the app does with them as events, `{type, timeMs, …}`. An event can also be an
 * input, such as `notificationPressed`.
 */
export const createDevice = initialState => {
  const stateChanges = createEmitter();
  const eventEmitter = createEmitter();
  const events = [];
  let state = {...DEFAULT_DEVICE_STATE, ...initialState};

  return {
    getState: () => state,
    setState: changes => {
      state = {...state, ...changes};
      stateChanges.emit(state);
    },
    /** Calls onState now and after every change. */
    observeState: onState => {
      onState(state);
      return stateChanges.subscribe(onState);
    },
    emitEvent: (type, fields) => {
      const event = {type, timeMs: Date.now(), ...fields};
      events.push(event);
      eventEmitter.emit(event);
    },
    subscribeToEvents: (type, onEvent) =>
      eventEmitter.subscribe(event => event.type === type && onEvent(event)),
    getEvents: type => events.filter(event => event.type === type),
    clearEvents: () => {
      events.length = 0;
    },
  };
};

export const assertPermission = (device, permission) => {
  if (device.getState().deniedPermissions.includes(permission)) {
    throw new DomainError(
      'permission-denied',
      `Permission "${permission}" is denied`,
      {permission},
    );
  }
};
