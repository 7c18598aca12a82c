const INACTIVE = {fill: 'outline', content: 'text', halo: 'surface'};
const READY = {
  icon: 'microphone',
  fill: 'primary',
  content: 'onFill',
  halo: 'primaryContainer',
};

const APPEARANCES_BY_TALK_STATE = {
  idle: {...READY, label: 'Hold to talk', tapLabel: 'Tap to talk'},
  requesting: {...READY, halo: 'selection', label: 'Wait…'},
  live: {
    icon: 'microphone',
    fill: 'transmitting',
    content: 'onTransmitting',
    halo: 'transmittingContainer',
    label: 'Release to finish',
    tapLabel: 'Tap to finish',
  },
  busy: {
    icon: 'account-voice',
    fill: 'receivingContainer',
    content: 'receiving',
    halo: 'receivingContainer',
    label: 'Busy',
  },
  off: {...INACTIVE, icon: 'power', label: 'Turn on'},
  offline: {...INACTIVE, icon: 'cloud-off-outline', label: 'Offline'},
  paused: {...INACTIVE, icon: 'pause', label: 'Paused'},
  denied: {...INACTIVE, icon: 'microphone-off', label: 'Open Settings'},
};

/** Returns the icon, label and color tokens for a result of useTalkControl. */
export const getTalkAppearance = ({talkState, isHoldMode}) => {
  const {
    label,
    tapLabel = label,
    ...look
  } = APPEARANCES_BY_TALK_STATE[talkState];
  return {...look, label: isHoldMode ? label : tapLabel};
};
