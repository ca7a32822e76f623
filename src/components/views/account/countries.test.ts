import { getCountryName, listCountryCodes, matchesCountry } from './countries';

test.each(['ar', 'en'])('all 249 countries have a name in %s', (language) => {
  const names = listCountryCodes(language)
    .map((code) => getCountryName(code, language))
    .filter((name) => name.length > 2);

  expect(names).toHaveLength(249);
});

test('the UAE is listed first', () => {
  expect(listCountryCodes('en')[0]).toBe('AE');
});

test.each([
  ['الامارات', 'AE'],
  [' uae ', 'AE'],
  ['مِصر', 'EG'],
  ['jordan', 'JO'],
  ['امريكا', 'US'],
  ['بريطانيا', 'GB'],
])('searching for %s finds %s', (searchText, expectedCode) => {
  const codes = listCountryCodes('ar').filter((code) =>
    matchesCountry(code, searchText),
  );

  expect(codes).toEqual([expectedCode]);
});
