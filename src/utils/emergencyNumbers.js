const NUMBERS_BY_REGION = {
  CA: '911',
  CN: '110',
  JP: '110',
  MX: '911',
  PH: '911',
  PR: '911',
  US: '911',
};

/**
 * regionCode is the phone's setting and not its whereabouts, so this prefers 112
 * and 911, which mobile phones treat as emergency numbers abroad too.
 */
export const getEmergencyNumber = regionCode =>
  NUMBERS_BY_REGION[regionCode] ?? '112';
