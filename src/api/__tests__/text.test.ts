import { i18n } from '@/i18n';

import openApi from '../../../server/openapi.json';
import { countCharacters, createTextSchema, TEXT_LIMITS } from '../text';

const { schemas } = openApi.components;

it.each([
  ['displayName', schemas.SignUpRequest.properties.displayName],
  ['displayName', schemas.OnePhoneSide.properties.name],
  ['password', schemas.SignUpRequest.properties.password],
  ['title', schemas.RemoteCaseRequest.properties.title],
  ['statement', schemas.StatementRequest.properties.statement],
  ['privateNote', schemas.StatementRequest.properties.privateNote.anyOf[0]],
])('has the server’s limits for %s', (field, serverSchema) => {
  expect(TEXT_LIMITS[field]).toEqual({
    min: serverSchema.minLength ?? 0,
    max: serverSchema.maxLength,
  });
});

it('has a message for each of the server’s error codes', () => {
  const missingCodes = schemas.ErrorCode.enum.filter((code) => !i18n.exists(`errors:${code}`));

  expect(missingCodes).toEqual([]);
});

it.each([
  ['surrounding whitespace', ' \n pan \u3000', 3],
  ['an astral emoji', '😾', 1],
  ['a decomposed accent', 'e\u0301', 1],
  ['decomposed Hangul', '\u1112\u1161\u11ab', 1],
])('counts %s as the server does', (_description, text, expectedCount) => {
  expect(countCharacters(text)).toBe(expectedCount);
});

it('parses to trimmed NFC text', () => {
  expect(createTextSchema(TEXT_LIMITS.title).parse('  cafe\u0301 ')).toBe('caf\u00e9');
});

it('treats text without a visible character as missing', () => {
  const { error } = createTextSchema(TEXT_LIMITS.displayName).safeParse('\u3164\u200b');

  expect(error.issues[0].message).toBe('Please fill this in');
});

it('says how many characters are over the limit', () => {
  const { error } = createTextSchema(TEXT_LIMITS.title).safeParse('😾'.repeat(42));

  expect(error.issues[0].message).toBe('2 characters too many');
});
