import {AndroidCategory, AndroidImportance} from '@notifee/react-native';
import {MINUTE_MS} from '../../../functions/shared/time';

/** soundName is a tone that both native projects include as a resource. */
const createUrgentOptions = (name, soundName, androidOptions) => ({
  channel: {
    name,
    importance: AndroidImportance.HIGH,
    sound: soundName,
    vibrationPattern: [100, 700, 300, 700, 300, 700],
  },
  android: {
    fullScreenAction: {id: 'default'},
    lightUpScreen: true,
    ...androidOptions,
  },
  ios: {sound: `${soundName}.wav`, interruptionLevel: 'timeSensitive'},
});

/** Each category is an Android channel, which the user can configure. */
export const OPTIONS_BY_CATEGORY = {
  sos: createUrgentOptions('SOS alerts', 'alarm', {
    category: AndroidCategory.ALARM,
  }),
  calls: createUrgentOptions('Incoming calls', 'ringtone', {
    category: AndroidCategory.CALL,
    loopSound: true,
    timeoutAfter: MINUTE_MS,
  }),
  // A sound could endanger the sender.
  ownSos: {
    isSilent: true,
    channel: {
      name: 'Your own SOS',
      importance: AndroidImportance.HIGH,
      vibration: false,
    },
    ios: {interruptionLevel: 'timeSensitive'},
  },
  sosUpdates: {
    channel: {
      name: 'SOS contacts and updates',
      importance: AndroidImportance.HIGH,
    },
  },
  chats: {channel: {name: 'Messages', importance: AndroidImportance.HIGH}},
  channels: {channel: {name: 'Channel invitations and requests'}},
  feed: {channel: {name: 'Followers and comments'}},
  live: {channel: {name: 'Live streams'}},
};
