import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { LIMITS } from './limits';
import { formatAmount, plainAmount } from './money';
import { typedCount, typedPrice } from './typed-numbers';

const read = (schema, typed) => {
  const { data, error } = schema.safeParse(typed);
  return error ? error.issues[0].message : data;
};
const price = (currency, typed) => read(typedPrice(currency), typed);

describe('a typed price', () => {
  test.each([
    ['EUR', '2,50', 250],
    ['EUR', '2.50', 250],
    ['EUR', '2.5', 250],
    ['EUR', '19.99', 1_999],
    ['EUR', '1.200,50 €', 120_050],
    ['EUR', '1\u202f200,50', 120_050],
    ['EUR', '3,-', 300],
    ['USD', '1,200.00', 120_000],
    ['USD', '$.75', 75],
    ['USD', '1.15', 115],
    ['USD', '5.', 500],
    ['USD', ' Free ', 0],
    ['USD', '0', 0],
    ['INR', '₹ 40', 4_000],
    ['INR', 'Rs. 40/-', 4_000],
    ['INR', '40 inr', 4_000],
    ['INR', '1,20,000', 12_000_000],
    ['INR', '੪੦', 4_000],
    ['INR', '४०.५०', 4_050],
    ['CHF', '1’200.50', 120_050],
    ['JPY', '500', 500],
    ['JPY', '￥１，５００', 1_500],
    ['JPY', '500.00', 500],
    ['KWD', '1.250', 1_250],
    ['KWD', '0.5', 500],
    ['KWD', '0,250', 250],
    ['KWD', '1,200.250', 1_200_250],
    ['KWD', '١٫٢٥٠', 1_250],
  ])('in %s, %j is %i', (currency, typed, cents) => {
    expect(price(currency, typed)).toBe(cents);
  });

  test.each([
    ['EUR', '2.505', '2.505 can be read two ways. Type 2505, or a price with at most 2 decimals'],
    ['EUR', '11.000', 'can be read two ways'],
    ['USD', '1,200', 'can be read two ways'],
    ['JPY', '11.000', '11.000 can be read two ways. Type 11000, or a price with no decimals'],
    ['JPY', '011.000', 'can be read two ways'],
    ['KWD', '1,250', 'can be read two ways'],
    ['JPY', '2.5', 'JPY prices have no decimals'],
    ['USD', '0.505', 'USD prices have only 2 decimals'],
    ['USD', '-1', 'cannot be below 0'],
    ['USD', '1000000.01', 'at most 1000000.00'],
    ['USD', '9'.repeat(41), 'too long'],
    ...['', ' ', '.', 'two', '1e3', '0x10', '1.2.3', '1,2,3', '2 50', '1½', '2²', '5¢'].map(
      (typed) => ['USD', typed, 'Type a price such as 2.50, or 0 for free'],
    ),
  ])('in %s, %j is refused: %s', (currency, typed, reason) => {
    expect(price(currency, typed)).toContain(reason);
  });

  const SEEDED = { seed: 5, numRuns: 1_000 };
  const cents = fc.oneof(fc.nat(99_999), fc.nat(LIMITS.priceCents));
  const currencies = fc.constantFrom('USD', 'EUR', 'INR', 'JPY', 'KWD');

  test('reads back what the edit form shows, in any digits and with stray spaces', () => {
    const zeros = fc.constantFrom(0x30, 0x966, 0xa66, 0xff10);
    const space = fc.constantFrom('', ' ', '\u00a0', '\u200e');
    fc.assert(
      fc.property(cents, currencies, zeros, space, (amount, currency, zero, pad) => {
        const typed = plainAmount(amount, currency).replace(/\d/g, (digit) =>
          String.fromCharCode(zero + Number(digit)),
        );
        expect(price(currency, pad + typed + pad)).toBe(amount);
      }),
      SEEDED,
    );
  });

  test('reads an amount as any locale shows it, or calls it ambiguous, but never misreads it', () => {
    const locales = fc.constantFrom('en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'hi-IN', 'mr-IN');
    fc.assert(
      fc.property(cents, currencies, locales, (amount, currency, locale) => {
        const figures = /\p{Nd}(?:.*\p{Nd})?/u.exec(formatAmount(amount, currency, locale))[0];
        const hasLoneMark = /^\p{Nd}+[.,]\p{Nd}{3}$/u.test(figures);
        const reading = price(currency, figures);
        if (hasLoneMark && typeof reading === 'string') expect(reading).toContain('two ways');
        else expect(reading).toBe(amount);
      }),
      SEEDED,
    );
  });

  test('gives any typing either a price in range or a reason', () => {
    const keys = fc.string({ unit: fc.constantFrom(...'0123456789.,  -+₹e੧'), maxLength: 12 });
    fc.assert(
      fc.property(fc.oneof(keys, fc.string({ unit: 'binary' })), currencies, (typed, currency) => {
        const reading = price(currency, typed);
        if (typeof reading === 'string') return /price|two ways|too long/.test(reading);
        return Number.isInteger(reading) && reading >= 0 && reading <= LIMITS.priceCents;
      }),
      SEEDED,
    );
  });
});

describe('a typed count', () => {
  test.each([
    ['20', 20],
    [' 020 ', 20],
    ['+5', 5],
    ['1,200', 1_200],
    ['1 200', 1_200],
    ['20.0', 20],
    ['੨੦', 20],
    ['२०', 20],
    ['0', 0],
  ])('%j is %i', (typed, count) => {
    expect(read(typedCount, typed)).toBe(count);
  });

  test.each(['', '2.5', '2,5', '-3', 'ten', '1e3', '10 20', '10²'])('%j is refused', (typed) => {
    expect(read(typedCount, typed)).toBe('Type a whole number, such as 20');
  });

  test('1.200 is refused as ambiguous', () => {
    expect(read(typedCount, '1.200')).toContain('can be read two ways');
  });
});
