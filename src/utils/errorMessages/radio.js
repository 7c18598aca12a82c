export default {
  'channel-busy': 'Someone else started talking first.',
  'transmission-interrupted':
    'Your connection dropped while you were talking. What you said is sent as a clip.',
  'clip-not-recorded':
    'That couldn’t be recorded, so only people listening live heard it.',
  'radio-paused': 'The radio is paused until your call or recording ends.',
};
