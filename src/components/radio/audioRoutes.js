export const AUDIO_ROUTES = {
  speaker: {icon: 'volume-high', label: 'Speaker'},
  earpiece: {icon: 'phone-in-talk', label: 'Earpiece'},
  bluetooth: {icon: 'bluetooth-audio', label: 'Bluetooth'},
};
