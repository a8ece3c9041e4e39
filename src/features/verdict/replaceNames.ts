// Only letters with case delimit words: Korean, Chinese and Japanese attach text to a name.
const CASED_LETTER = '[\\p{Lu}\\p{Ll}]';

function escapeRegExp(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

/** Replaces each key of `aliases` that occurs in `text` as a whole word, in any letter case. */
export function replaceNames(text: string, aliases: Map<string, string>): string {
  const entries = [...aliases].sort(([first], [second]) => second.length - first.length);
  const alternatives = entries.map(([name]) => `(${escapeRegExp(name)})`).join('|');
  const pattern = new RegExp(`(?<!${CASED_LETTER})(?:${alternatives})(?!${CASED_LETTER})`, 'giu');
  return text.replace(
    pattern,
    (match, ...groups: unknown[]) => entries[groups.findIndex(Boolean)]?.[1] ?? match,
  );
}
