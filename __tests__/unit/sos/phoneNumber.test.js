import examples from 'libphonenumber-js/examples.mobile.json';
import {getCountries, getExampleNumber} from 'libphonenumber-js/max';
import {normalizePhoneNumber} from '../../../functions/shared/phoneNumber';

test.each([
  ['(206) 555-0142', 'US', '+12065550142'],
  ['Mobile: 206.555.0142\n', 'us', '+12065550142'],
  ['\u202a+1\u00a0(206) 555\u20110142\u202c', null, '+12065550142'],
  ['tel:+1-206-555-0142', 'DE', '+12065550142'],
  ['+44 (0)7911 123456', 'ZZ', '+447911123456'],
  ['(+44) 7911 123456', 'US', '+447911123456'],
  ['011 44 7911 123456', 'US', '+447911123456'],
  ['0011 44 7911 123456', 'AU', '+447911123456'],
  ['0044 7911 123456', 'US', '+447911123456'],
  ['0044 7911 123456', 'ID', '+447911123456'],
  ['0049 151 23456789', 'JP', '+4915123456789'],
  ['０９０ー１２３４ー５６７８', 'JP', '+819012345678'],
  ['٠٥٠ ١٢٣ ٤٥٦٧', 'AE', '+971501234567'],
  ['९८७६५ ४३२१०', 'IN', '+919876543210'],
  ['8 (912) 345-67-89', 'RU', '+79123456789'],
  ['+52 1 55 1234 5678', 'US', '+525512345678'],
  ['011 15-2345-6789', 'AR', '+5491123456789'],
])('reads %j in %s as %s', (input, regionCode, expected) => {
  expect(normalizePhoneNumber(input, regionCode)).toBe(expected);
});

test.each([
  ['', 'US'],
  ['911', 'US'],
  ['555-0142', 'US'],
  ['206 555 0142', null],
  ['206 555 0142 / 206 555 0143', 'US'],
  ['2065550142;2065550143', 'US'],
  ['2'.repeat(5000), 'US'],
  [undefined, 'US'],
])('rejects input %#', (input, regionCode) => {
  expect(normalizePhoneNumber(input, regionCode)).toBeNull();
});

test('reads the national and international spelling of every country', () => {
  const misreadRegionCodes = getCountries().filter(regionCode => {
    const example = getExampleNumber(regionCode, examples);
    return [example.formatNational(), example.formatInternational()].some(
      text => normalizePhoneNumber(text, regionCode) !== example.number,
    );
  });

  expect(misreadRegionCodes).toEqual([]);
});
