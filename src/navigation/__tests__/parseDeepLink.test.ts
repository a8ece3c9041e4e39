import { parseDeepLink } from '../useDeepLinks';

const CASE_ID = '3f2c1a9e-7b4d-4e0a-9c11-5d6e7f8a9b0c';

it.each([
  ['gavelpaw://link?code=ABC123', { type: 'invite', code: 'ABC123' }],
  ['https://example.com/invite/abc123?utm_source=chat', { type: 'invite', code: 'ABC123' }],
  [`gavelpaw://cases/${CASE_ID}`, { type: 'case', caseId: CASE_ID }],
  [`https://example.com/case/${CASE_ID}`, { type: 'case', caseId: CASE_ID }],
])('parses %s', (url, expectedLink) => {
  expect(parseDeepLink(url)).toEqual(expectedLink);
});

it.each(['gavelpaw://', 'gavelpaw://link?code=TOOLONG1', 'gavelpaw://cases/../me'])(
  'ignores %s',
  (url) => {
    expect(parseDeepLink(url)).toBeUndefined();
  },
);
