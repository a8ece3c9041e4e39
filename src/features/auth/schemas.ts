import { z } from 'zod';

import { createTextSchema, TEXT_LIMITS } from '@/api/text';
import { i18n } from '@/i18n';

const MIN_AGE = 14;
const MAX_AGE = 120;

const emailSchema = z
  .string()
  // Contact apps wrap a copied address in invisible format characters.
  .overwrite((text) => text.replace(/\p{Cf}/gu, '').trim())
  .regex(
    /^[^\s@<>()[\],;:"\\]+@[^\s@<>()[\],;:"\\.]+(\.[^\s@<>()[\],;:"\\.]+)+$/,
    i18n.t('auth:emailInvalid'),
  );

export const existingPasswordSchema = z.string().min(1, i18n.t('auth:passwordRequired'));

/** The server counts a password in NFC and does not trim it. */
export const newPasswordSchema = z.string().refine(
  (password) => {
    const length = Array.from(password.normalize('NFC')).length;
    return length >= TEXT_LIMITS.password.min && length <= TEXT_LIMITS.password.max;
  },
  i18n.t('auth:passwordLength', TEXT_LIMITS.password),
);

/** Removes spaces and maps full-width digits to ASCII. */
const digitsSchema = z.string().overwrite((text) => text.normalize('NFKC').replace(/\s/g, ''));

export const birthYearSchema = z.object({
  birthYear: digitsSchema.refine((text) => {
    const yearCount = new Date().getFullYear() - Number(text);
    return /^\d{4}$/.test(text) && yearCount >= 0 && yearCount <= MAX_AGE;
  }, i18n.t('auth:age.invalid')),
});

/** In the year of the 14th birthday, eligibility depends on the day. */
export function getAgeEligibility(birthYear: number): 'eligible' | 'ineligible' | 'undetermined' {
  const yearCount = new Date().getFullYear() - birthYear;
  if (yearCount === MIN_AGE) return 'undetermined';
  return yearCount > MIN_AGE ? 'eligible' : 'ineligible';
}

export const signUpSchema = z.object({
  displayName: createTextSchema(TEXT_LIMITS.displayName),
  email: emailSchema,
  password: newPasswordSchema,
});

export const signInSchema = z.object({ email: emailSchema, password: existingPasswordSchema });

export const codeRequestSchema = z.object({ email: emailSchema });

export const passwordResetSchema = z.object({
  code: digitsSchema.regex(/^\d{6}$/, i18n.t('auth:reset.codeInvalid')),
  newPassword: newPasswordSchema,
});
