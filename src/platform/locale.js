import {getCalendars, getLocales} from 'expo-localization';

export const locale = {
  getRegionCode: () => getLocales()[0].regionCode,
  getTimeZone: () => getCalendars()[0].timeZone,
};
