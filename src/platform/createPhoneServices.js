import AsyncStorage from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import {subtle} from 'react-native-quick-crypto';
import {createAudioSession} from './audioSession';
import {createConnectivity} from './connectivity';
import {contacts} from './contacts';
import {files} from './files';
import {haptics} from './haptics';
import {keychain} from './keychain';
import {locale} from './locale';
import {createLocation} from './location';
import {createNotifeeServices} from './notifee';
import {permissions} from './permissions';
import {pickers} from './pickers';
import {player} from './player';
import {recorder} from './recorder';
import {sharing} from './sharing';
import AndroidDateTimePicker from './views/AndroidDateTimePicker';
import IosDateTimePicker from './views/IosDateTimePicker';
import MapView from './views/MapView';
import VideoPlayer from './views/VideoPlayer';
import VideoTrackView from './views/VideoTrackView';
import {webrtc} from './webrtc';

/**
 * Returns the services that debug and release builds have in common. It registers
 * background tasks, so an entry point calls it once, outside React.
 */
export const createPhoneServices = () => ({
  ...createNotifeeServices(),
  audioSession: createAudioSession(),
  connectivity: createConnectivity(),
  location: createLocation(),
  keyValueStorage: AsyncStorage,
  contacts,
  files,
  haptics,
  keychain,
  locale,
  permissions,
  pickers,
  player,
  recorder,
  sharing,
  subtle,
  webrtc,
  views: {
    DateTimePicker:
      Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    MapView,
    VideoPlayer,
    VideoTrackView,
  },
});
