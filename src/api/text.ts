import { z } from 'zod';

import { i18n } from '@/i18n';

export interface LengthLimits {
  min: number;
  max: number;
}

/** The server's limits, in code points. A test compares them with `server/openapi.json`. */
export const TEXT_LIMITS = {
  displayName: { min: 1, max: 20 },
  password: { min: 8, max: 128 },
  title: { min: 1, max: 40 },
  statement: { min: 20, max: 1000 },
  privateNote: { min: 0, max: 500 },
} satisfies Record<string, LengthLimits>;

const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** Applies the server's normalisation, so that both count the same string. */
function normalizeText(text: string): string {
  return text.trim().normalize('NFC');
}

export function countCharacters(text: string): number {
  return Array.from(normalizeText(text)).length;
}

export function describeLengthError(length: number, limits: LengthLimits): string | undefined {
  if (length < limits.min) return i18n.t('charactersMissing', { count: limits.min - length });
  if (length > limits.max) return i18n.t('charactersExcess', { count: length - limits.max });
  return undefined;
}

/** A field that parses to normalised text of a length within `limits`. */
export function createTextSchema(limits: LengthLimits) {
  return z
    .string()
    .overwrite(normalizeText)
    .superRefine((text, context) => {
      const isMissing = limits.min > 0 && !VISIBLE_CHARACTER_PATTERN.test(text);
      const message = isMissing
        ? i18n.t('required')
        : describeLengthError(countCharacters(text), limits);
      if (message !== undefined) context.addIssue(message);
    });
}
