import escapeHtml from 'escape-html';
import {Platform} from 'react-native';
import {darkColors} from '../../theme/tokens';

export const ANDROID_DEFAULTS = {
  smallIcon: 'notification_icon',
  color: darkColors.primary,
  pressAction: {id: 'default'},
};

/** notifee parses text as HTML on Android. */
export const escapeText = text =>
  Platform.OS === 'android' ? escapeHtml(text) : text;
