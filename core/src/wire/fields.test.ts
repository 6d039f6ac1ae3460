import { describe, expect, test } from 'vitest';

import { field } from './fields';

const problems = (rule, input) => rule.safeParse(input).error?.issues.map(({ message }) => message);

describe('text', () => {
  test.each(['ਦਾਲ', 'Rice, "large"', '=1+1', '<b>Chai</b>', "O'Neil; --"])(
    'keeps %s as typed, but for the spaces around it',
    (name) => {
      expect(field.name.parse(` ${name}\n`)).toBe(name);
    },
  );

  test.each(['a', 'ਦਾ', 'कि', 'e\u0301', '👍🏽'])('counts %s as one character', (character) => {
    expect(problems(field.label, character.repeat(20))).toBeUndefined();
    expect(problems(field.label, character.repeat(21))).toEqual(['Use at most 20 characters']);
  });

  test.each([
    ['name', 60],
    ['reason', 200],
  ])('a %s holds %i characters', (rule, most) => {
    expect(problems(field[rule], 'a'.repeat(most))).toBeUndefined();
    expect(problems(field[rule], 'a'.repeat(most + 1))).toEqual([`Use at most ${most} characters`]);
  });

  test.each(['', '  ', '\u200b', '\u200e \u2060'])('%j is no name', (name) => {
    expect(problems(field.name, name)).toEqual(['Fill this in']);
  });

  test.each(['a\nb', 'a\tb', 'a\0b', 'a\u2028b', 'a\ud800b'])('%j is refused', (name) => {
    expect(problems(field.name, name)).toEqual(['Remove the line breaks and control characters']);
  });

  test('refuses a letter under a pile of accents', () => {
    expect(problems(field.name, `a${'\u0301'.repeat(10)}`)).toEqual(['Use simpler characters']);
  });
});

test.each([
  ['pin', '0042', '0042'],
  ['pin', ' ੧੨੩੪੫੬ ', '123456'],
  ['currency', ' inr ', 'INR'],
  ['timeZone', ' Asia/Kathmandu ', 'Asia/Kathmandu'],
  ['timeZone', 'UTC', 'UTC'],
  ['id', 'ABCDEF00-0000-4000-8000-000000000000', 'abcdef00-0000-4000-8000-000000000000'],
])('the %s %j is %j', (rule, typed, stored) => {
  expect(field[rule].parse(typed)).toBe(stored);
});

test.each([
  ...['123', '1234567', '12a4', '12 34', 1234].map((pin) => ['pin', pin, '4 to 6 digits']),
  ...['', '₹', 'RUPEE'].map((code) => ['currency', code, 'three-letter code']),
  ...['', 'Punjab', '+05:30'].map((zone) => ['timeZone', zone, 'time zone name']),
  // Runtimes read these as one fixed zone, which is often not the one meant: BST is Dhaka.
  ...['BST', 'est', 'IST'].map((zone) => ['timeZone', zone, 'time zone name']),
  ['id', '42', 'UUID'],
])('the %s %j is refused', (rule, typed, reason) => {
  expect(problems(field[rule], typed)).toEqual([expect.stringContaining(reason)]);
});

test.each([
  ['lineQty', 1, 50],
  ['count', 0, 100_000],
  ['stockChange', 1, 100_000],
  ['priceCents', 0, 100_000_000],
])('%s is a whole number from %i to %i', (rule, least, most) => {
  expect([least, most].map((value) => field[rule].parse(value))).toEqual([least, most]);
  for (const value of [least - 1, most + 1, 1.5, '1', NaN]) {
    expect(problems(field[rule], value)).toEqual([
      `Must be a whole number from ${least} to ${most}`,
    ]);
  }
});
