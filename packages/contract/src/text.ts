import { z } from 'zod';

export const idSchema = z.guid().toLowerCase();

export const timestampSchema = z.iso.datetime();

/** The length that text limits apply to. `String.length` counts most emoji twice. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

/** PostgreSQL cannot store U+0000, and UTF-8 cannot encode an unpaired surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/\p{Surrogate}/u.test(text);
}

/** Trimmed text that a user typed. zod measures `minLength` and `maxLength` in code points. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(isStorableText, 'must not contain U+0000 or an unpaired surrogate');
}

/** A required name or title. Pasted line breaks and tabs become one space. */
export function createNameSchema(maxLength: number): z.ZodPipe<z.ZodString, z.ZodString> {
  return z
    .string()
    .overwrite((text) => text.replace(/[\t\r\n]+/g, ' '))
    .pipe(createTextSchema(1, maxLength).regex(/[^\s\p{Cc}\p{Cf}]/u, 'must contain a visible character'));
}

export function removeDuplicates<Item extends string>(items: Item[]): Item[] {
  return [...new Set(items)];
}
