import * as z from 'zod';

import { LIMITS } from './limits';
import { minorDigits, plainAmount } from './money';
import { withPlainDigits } from './text';

type Reading = { value: number } | { problem: string };

const LONGEST_TYPED = 40;

/** Plain digits, or groups with one kind of mark: `1,200`, `1 200`, `1,20,000`. */
const WHOLE = /^(?:\d+|[1-9]\d{0,2}([,. '’])(?:\d{2,3}\1)*\d{3})$/;

const digitsOf = (text: string) => text.replace(/\D/g, '');

/** Arabic keyboards have their own decimal and thousands marks. */
const plain = (typed: string) =>
  withPlainDigits(typed).replaceAll('\u066b', '.').replaceAll('\u066c', ',');

function withoutCurrency(text: string, currency: string): string {
  const sign = `(?:${currency}|rs\\.?|रु\\.?|ਰੁ\\.?|[a-z]{0,2}\\$|[£¥৳฿\\u20a0-\\u20c0])`;
  return text
    .replace(new RegExp(`^${sign}\\s*|\\s*${sign}$`, 'gi'), '')
    .replace(/\s*(?:\/-|[.,]-)$/, '');
}

function readPrice(typed: string, currency: string): Reading {
  const digits = minorDigits(currency);
  const text = withoutCurrency(plain(typed), currency);
  if (text.toLowerCase() === 'free') return { value: 0 };
  if (/^[-−]/.test(text)) return { problem: 'A price cannot be below 0' };

  // One mark before exactly three digits is a thousands mark to some people and a decimal mark
  // to others. Only the forms that the currency itself is written in are safe to read.
  const loneMark = /^0*[1-9]\d{0,2}([.,])\d{3}$/.exec(text)?.[1];
  const usualMark = digits === 0 ? ',' : digits === 3 ? '.' : undefined;
  if (loneMark && loneMark !== usualMark) {
    const decimals = digits === 0 ? 'no decimals' : `at most ${digits} decimals`;
    return {
      problem: `${text} can be read two ways. Type ${digitsOf(text)}, or a price with ${decimals}`,
    };
  }

  if (WHOLE.test(text) && !(loneMark && digits === 3)) {
    return { value: Number(digitsOf(text)) * 10 ** digits };
  }
  const [, whole = '', mark = '', fraction = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const wellFormed = whole === '' ? fraction !== '' : WHOLE.test(whole) && !whole.includes(mark);
  if (!wellFormed) {
    return { problem: `Type a price such as ${plainAmount(250, currency)}, or 0 for free` };
  }
  if (/[1-9]/.test(fraction.slice(digits))) {
    const allowed = digits === 0 ? 'no decimals' : `only ${digits} decimals`;
    return { problem: `${currency} prices have ${allowed}` };
  }
  return { value: Number(digitsOf(whole) + fraction.slice(0, digits).padEnd(digits, '0')) };
}

function readCount(typed: string): Reading {
  const text = plain(typed).replace(/^\+\s*/, '');
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(text)) {
    return { problem: `${text} can be read two ways. Type it without the dot` };
  }
  const whole = text.replace(/[.,]0{0,2}$/, '');
  return WHOLE.test(whole)
    ? { value: Number(digitsOf(whole)) }
    : { problem: 'Type a whole number, such as 20' };
}

function typedNumber(read: (typed: string) => Reading) {
  return z
    .string()
    .max(LONGEST_TYPED, 'That is too long for a number')
    .transform((typed, context) => {
      const reading = read(typed);
      if ('value' in reading) return reading.value;
      context.addIssue(reading.problem);
      return z.NEVER;
    });
}

/** A price as a person types it, read into the currency's minor unit. */
export function typedPrice(currency: string) {
  const highest = plainAmount(LIMITS.priceCents, currency);
  return typedNumber((typed) => readPrice(typed, currency)).pipe(
    z.number().max(LIMITS.priceCents, `A price can be at most ${highest}`),
  );
}

/** A number of plates as a person types it. Pipe it into the field's own range. */
export const typedCount = typedNumber(readCount);
