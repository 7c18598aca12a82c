import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import {Vibration} from 'react-native';
import {ignoreError} from '../utils/promises';

const ERROR_VIBRATION_MS = 400;

const TRIGGERS_BY_KIND = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  heavy: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: async () => Vibration.vibrate(ERROR_VIBRATION_MS),
};

export const haptics = {
  triggerFeedback: kind => {
    TRIGGERS_BY_KIND[kind]().catch(ignoreError);
  },
};
