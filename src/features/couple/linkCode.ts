export const LINK_CODE_LENGTH = 6;

const INVITE_URL_PATTERN = /(?:\/invite\/|[?&]code=)([\w-]+)/i;

/** Reads typed text, or a pasted invite message, as Crockford base 32. Never truncates. */
export function normalizeLinkCode(text: string): string {
  return (INVITE_URL_PATTERN.exec(text)?.[1] ?? text)
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{Pd}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export function isLinkCode(code: string): boolean {
  return /^[0-9A-Z]+$/.test(code) && code.length === LINK_CODE_LENGTH;
}

export function extractInviteCode(url: string): string | undefined {
  const code = normalizeLinkCode(INVITE_URL_PATTERN.exec(url)?.[1] ?? '');
  return isLinkCode(code) ? code : undefined;
}
