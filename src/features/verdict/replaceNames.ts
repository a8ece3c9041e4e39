// Only letters with case delimit words: Korean, Chinese and Japanese attach text to a name.
const CASED_LETTER = '[\\p{Lu}\\p{Ll}]';

function escapeRegExp(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

/** Replaces each key of `aliases` that occurs in `text` as a whole word, in any letter case. */
export function replaceNames(text: string, aliases: Map<string, string>): string {
  const names = [...aliases.keys()].sort((first, second) => second.length - first.length);
  const alternatives = names.map(escapeRegExp).join('|');
  const pattern = new RegExp(`(?<!${CASED_LETTER})(?:${alternatives})(?!${CASED_LETTER})`, 'giu');
  const aliasesByLowerCase = new Map(
    [...aliases].map(([name, alias]) => [name.toLowerCase(), alias]),
  );
  return text.replace(pattern, (name) => aliasesByLowerCase.get(name.toLowerCase()) ?? '');
}
