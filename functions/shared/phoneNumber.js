import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';

export const MAX_PHONE_INPUT_LENGTH = 100;

const isDigit = codePoint => /\p{Nd}/u.test(String.fromCodePoint(codePoint));

/** Unicode encodes the digits of each script as a run from 0 to 9. */
const getDigitValue = character => {
  let offset = 0;
  while (isDigit(character.codePointAt(0) - offset - 1)) {
    offset += 1;
  }
  return offset % 10;
};

/** Converts the digits of any script to ASCII and removes direction marks. */
export const normalizeDigits = text =>
  text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/(?!\d)\p{Nd}/gu, getDigitValue);

/** Returns the readings of text, the most literal one first. */
const getCandidates = text => {
  // People write `00` for `+` also where the international prefix differs.
  const internationalText = text.replace(/^[^\d+]*00/, '+');
  // Mexico withdrew the `1` of mobile numbers, but address books still hold it.
  return [text, internationalText.replace(/\+\D*52\D*1/, '+52')];
};

// Japan and Indonesia have toll-free ranges that look like `00` and a country.
const isSubscriberNumber = phoneNumber =>
  phoneNumber?.isValid() && !phoneNumber.nationalNumber.startsWith('00');

/**
 * Returns input in E.164 format, or null unless it is one valid number.
 * regionCode (ISO 3166-1) applies to a number without a country calling code.
 */
export const normalizePhoneNumber = (input, regionCode) => {
  if (typeof input !== 'string' || input.length > MAX_PHONE_INPUT_LENGTH) {
    return null;
  }
  const country = regionCode?.toUpperCase();
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  const text = normalizeDigits(input).replace(/[\s·•]+|;(?=\s*\d)/g, ' ');
  const phoneNumber = getCandidates(text)
    .map(candidate => parsePhoneNumberFromString(candidate, {defaultCountry}))
    .find(isSubscriberNumber);
  return phoneNumber?.number ?? null;
};
