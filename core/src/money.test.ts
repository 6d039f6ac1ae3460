import { expect, test } from 'vitest';

import { formatAmount, minorDigits, plainAmount } from './money';

test.each([
  ['USD', 2],
  ['INR', 2],
  ['JPY', 0],
  ['KWD', 3],
  ['ZZZ', 2],
])('%s has %i decimals', (currency, digits) => {
  expect(minorDigits(currency)).toBe(digits);
});

test.each([
  [0, 'USD', '0.00'],
  [5, 'USD', '0.05'],
  [120_050, 'INR', '1200.50'],
  [3 * 500, 'JPY', '1500'],
  [1_005, 'KWD', '1.005'],
  [99_999_999_999_999, 'USD', '999999999999.99'],
])('%i in %s is the plain decimal %s', (cents, currency, plain) => {
  expect(plainAmount(cents, currency)).toBe(plain);
});

test.each([
  [3 * 500, 'JPY', 'en-US', '¥1,500'],
  [200, 'USD', 'en-US', '$2.00'],
  [6_000, 'INR', 'en-IN', '₹60'],
  [6_050, 'INR', 'en-IN', '₹60.50'],
  [12_000_000, 'INR', 'en-IN', '₹1,20,000'],
  [1_999, 'EUR', 'de-DE', '19,99\u00a0€'],
  [1_005, 'KWD', 'en-US', 'KWD\u00a01.005'],
])('%i in %s reads in %s as %s', (cents, currency, locale, shown) => {
  expect(formatAmount(cents, currency, locale)).toBe(shown);
});
