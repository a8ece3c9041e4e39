import { normalizeLinkCode } from '../linkCode';

it.each([
  ['lower case', 'abc123', 'ABC123'],
  ['spaces and dashes', ' AB-C 1–23\n', 'ABC123'],
  ['look-alike letters', 'OoIiLl', '001111'],
  ['full-width characters', 'ＡＢＣ１２３', 'ABC123'],
  ['a pasted invite message', 'Join me: https://example.com/invite/K7M2QX today', 'K7M2QX'],
  ['a pasted deep link', 'gavelpaw://link?code=k7m2qx', 'K7M2QX'],
])('reads %s', (_description, text, expectedCode) => {
  expect(normalizeLinkCode(text)).toBe(expectedCode);
});
