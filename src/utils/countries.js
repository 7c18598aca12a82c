import countryNames from 'countries-list/minimal/countries.en.min.json';
import {
  getCountries,
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';
import {normalizePhoneNumber} from '../../functions/shared/phoneNumber';
import {normalizeSearchText} from '../../functions/shared/search';

/** Returns `{id, name, callingCode}`, of the US for an unknown regionCode. */
export const getCountry = regionCode => {
  const id = isSupportedCountry(regionCode) ? regionCode : 'US';
  return {
    id,
    name: countryNames[id],
    callingCode: `+${getCountryCallingCode(id)}`,
  };
};

/**
 * Matches a part of the name or calling code, or the whole region code. The
 * country of selectedId is first, and the others follow by name.
 */
export const searchCountries = (inputText, selectedId) => {
  const searchText = normalizeSearchText(inputText).replace(/^00/, '+');
  const getSortKey = ({id, name}) => (id === selectedId ? '' : name);
  return getCountries()
    .map(getCountry)
    .filter(
      ({id, name, callingCode}) =>
        id.toLowerCase() === searchText ||
        normalizeSearchText(`${name} ${callingCode}`).includes(searchText),
    )
    .sort((a, b) => (getSortKey(a) < getSortKey(b) ? -1 : 1));
};

/** Returns how input is understood. formattedNumber is undefined if it is invalid. */
export const describePhoneNumber = (input, regionCode) => {
  const phoneNumber = parsePhoneNumberFromString(
    normalizePhoneNumber(input, regionCode) ?? '',
  );
  return {
    country: getCountry(phoneNumber?.country ?? regionCode),
    formattedNumber: phoneNumber?.formatInternational(),
  };
};
