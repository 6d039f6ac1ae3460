import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as z from 'zod';

import { LIMITS } from '../limits';
import { nameKey, withPlainDigits } from '../text';

/** Control characters, line breaks, and halves of a pair that no database can store. */
const NOT_TEXT = /[\p{Cc}\p{Cs}\u2028\u2029]/u;

function textProblem(text: string, characters: number): string | undefined {
  const tooLong = `Use at most ${characters} characters`;
  if (text.length > characters * LIMITS.codeUnitsPerCharacter) return tooLong;
  if (NOT_TEXT.test(text)) return 'Remove the line breaks and control characters';
  const count = countGraphemes(text);
  if (count > characters) return tooLong;
  if (text.length > count * LIMITS.codeUnitsPerCharacter) return 'Use simpler characters';
  return undefined;
}

function text(characters: number) {
  return z
    .string('Must be text')
    .trim()
    .superRefine((value, context) => {
      const message = textProblem(value, characters);
      if (message) context.addIssue({ code: 'custom', message, continue: false });
    })
    .describe(`Trimmed; at most ${characters} characters as a reader counts them`);
}

function filledText(characters: number) {
  return text(characters).refine((value) => nameKey(value) !== '', 'Fill this in');
}

function wholeNumber(min: number, max: number) {
  const message = `Must be a whole number from ${min} to ${max}`;
  return z.int(message).min(min, message).max(max, message);
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    // Bare offsets pass on some runtimes only, and ignore daylight saving.
    // So do abbreviations, which also mislead: BST is read as Dhaka, not British Summer Time.
    return /^(?:UTC$|GMT$|[a-z].{3})/i.test(timeZone);
  } catch {
    return false;
  }
}

const { min: shortestPin, max: longestPin } = LIMITS.pinDigits;
const PIN_RULE = `A PIN is ${shortestPin} to ${longestPin} digits`;

/** Each input's rules, declared once for the forms and the server. */
export const field = {
  id: z.guid('Must be a UUID').toLowerCase(),
  name: filledText(LIMITS.nameCharacters),
  label: text(LIMITS.labelCharacters),
  deviceLabel: text(LIMITS.nameCharacters),
  reason: filledText(LIMITS.reasonCharacters),
  pin: z
    .string(PIN_RULE)
    .overwrite(withPlainDigits)
    .regex(new RegExp(`^\\d{${shortestPin},${longestPin}}$`), PIN_RULE),
  currency: z
    .string('Must be text')
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Use a three-letter code, such as INR or USD'),
  timeZone: z
    .string('Must be text')
    .trim()
    .refine(isTimeZone, 'Use a time zone name, such as Asia/Kolkata'),
  lineQty: wholeNumber(1, LIMITS.qtyPerLine),
  count: wholeNumber(0, LIMITS.count),
  stockChange: wholeNumber(1, LIMITS.count),
  priceCents: wholeNumber(0, LIMITS.priceCents),
  sort: wholeNumber(-1_000_000, 1_000_000),
  version: wholeNumber(1, 2 ** 31 - 1),
};
