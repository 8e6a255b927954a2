import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';
import { MAX_DURATION_MIN, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../constants/limits';
import { collapseWhitespace } from '../utils/textFormats';

const DURATION_RANGE_MESSAGE = `Enter 1 to ${MAX_DURATION_MIN} minutes.`;

/** Counts characters as a reader does: an emoji is one, whatever its number of code points. */
export function countCharacters(text: string): number {
  return countGraphemes(text.trim());
}

export const nameInputSchema = z
  .string()
  .overwrite(collapseWhitespace)
  .min(1, 'Enter your cat’s name.')
  .refine(
    name => countCharacters(name) <= MAX_NAME_LENGTH,
    `Keep the name to ${MAX_NAME_LENGTH} characters or fewer.`,
  );

/** Two cats with one name could not be told apart in a notification or an export. */
export function createUniqueNameSchema(otherNames: readonly string[]) {
  return nameInputSchema.refine(
    name => !otherNames.some(otherName => otherName.toLowerCase() === name.toLowerCase()),
    'You already have a cat with that name.',
  );
}

export const noteInputSchema = z
  .string()
  .trim()
  .refine(
    note => countCharacters(note) <= MAX_NOTE_LENGTH,
    `Keep the note to ${MAX_NOTE_LENGTH} characters or fewer.`,
  );

/** Arabic and Persian number pads type these. The last hexadecimal digit of each is its value. */
function convertArabicDigits(text: string): string {
  return text.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, digit => String(digit.charCodeAt(0) % 16));
}

/** NFKC normalization turns full-width digits into ASCII digits. */
export const durationInputSchema = z
  .string()
  .normalize('NFKC')
  .overwrite(convertArabicDigits)
  .trim()
  .min(1, 'Enter how many minutes you played.')
  .regex(/^\d+$/, 'Use whole minutes, such as 15.')
  .transform(Number)
  .pipe(
    z
      .number(DURATION_RANGE_MESSAGE)
      .min(1, DURATION_RANGE_MESSAGE)
      .max(MAX_DURATION_MIN, DURATION_RANGE_MESSAGE),
  );

/** Returns the message of the first issue on `fieldName`, if there is one. */
export function getFieldError(
  error: z.ZodError | undefined,
  fieldName: string,
): string | undefined {
  return error?.issues.find(issue => issue.path[0] === fieldName)?.message;
}
