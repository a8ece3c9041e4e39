import { z } from 'zod';

import { createTextSchema, TEXT_LIMITS } from '@/api/text';

const title = createTextSchema(TEXT_LIMITS.title);
const name = createTextSchema(TEXT_LIMITS.displayName);
const statementFields = {
  statement: createTextSchema(TEXT_LIMITS.statement),
  privateNote: createTextSchema(TEXT_LIMITS.privateNote),
};

export const replySchema = z.object(statementFields);
export const complaintSchema = z.object({ title, ...statementFields });
export const turnASchema = z.object({ name, partnerName: name, title, ...statementFields });
export const turnBSchema = z.object({ name, ...statementFields });

export type StatementValues = z.infer<typeof replySchema>;
export type ComplaintValues = z.infer<typeof complaintSchema>;
export type TurnAValues = z.infer<typeof turnASchema>;
export type TurnBValues = z.infer<typeof turnBSchema>;

/** The values of any statement form. */
export type WrittenValues = StatementValues & { title?: string };

export const EMPTY_STATEMENT: StatementValues = { statement: '', privateNote: '' };

/** The non-empty prose fields of a form, without its name fields. */
export function getWrittenTexts({ title = '', statement, privateNote }: WrittenValues): string[] {
  return [title, statement, privateNote].filter((text) => text.trim() !== '');
}

export function hasWrittenText(values: WrittenValues): boolean {
  return getWrittenTexts(values).length > 0;
}
