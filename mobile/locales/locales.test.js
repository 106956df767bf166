/** The two languages against each other, and the formatters. */
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import * as en from './en';
import * as ja from './ja';
import { getText } from '.';

const flatten = (words, keys = []) =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[[...keys, key].join('.'), value]]
      : flatten(value, [...keys, key]),
  );

const placeholdersIn = (text) => [...new Set(text.match(/{{.+?}}/g))].sort();

// English may say "a day" for one, where Japanese still shows the figure.
const shapeOf = (language) =>
  Object.fromEntries(
    flatten(language).map(([key, text]) => [
      key,
      placeholdersIn(text).filter((name) => !(key.endsWith('_one') && name === '{{count}}')),
    ]),
  );

test('both languages have the same keys and placeholders', () => {
  expect(shapeOf(ja)).toEqual(shapeOf(en));
});

const keysUsedIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => /(?<!\.test)\.jsx?$/.test(file))
    .flatMap((file) => readFileSync(path.join(folder, file), 'utf8').match(/(?<=\bt\(')[^']+/g))
    .filter(Boolean);

test('every key that the code names has words', () => {
  const worded = new Set(flatten(en).map(([key]) => key.replace(/_(one|other)$/, '')));
  const used = ['components', 'hooks', 'screens'].flatMap((folder) =>
    keysUsedIn(path.join(__dirname, '..', folder)),
  );
  expect(used).toContain('common.save');
  expect(used.filter((key) => !worded.has(key))).toEqual([]);
});

test('plurals are right where Intl has no plural rules', () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  try {
    jest.isolateModules(() => {
      const words = jest.requireActual('.');
      const days = (language, count) => words.getText(language).t('common.days', { count });
      expect([days('en', 1), days('en', 2), days('ja', 1)]).toEqual(['1 day', '2 days', '1日']);
    });
  } finally {
    Intl.PluralRules = PluralRules;
  }
});

test('a name is shown as it was typed, even if it looks like a placeholder', () => {
  const name = '<b>{{name}} $t(common.save)';
  expect(getText('en').t('home.greeting', { name })).toBe(`Hi, ${name}`);
});

test('a Problem is worded by its code, and an unknown code still gets words', () => {
  const { problemText } = getText('en');
  expect(problemText({ code: 'too_long', params: { max: 20 } })).toBe(
    'Use 20 characters or fewer.',
  );
  expect(problemText({ code: 'from_a_later_release' })).toBe(en.errors.unknown);
});

test.each([
  ['en', ['Fri, Mar 26', 'Mar 7–13', 'Mar 28 – Apr 2', 'May 2027', 'Sun']],
  ['ja', ['3月26日(金)', '3月7日〜13日', '3月28日〜4月2日', '2027年5月', '日']],
])('days and months in %s', (language, expected) => {
  const { formatDay, formatDayRange, formatMonth, formatWeekday } = getText(language);
  expect([
    formatDay('2027-03-26', 'weekday'),
    formatDayRange('2027-03-07', '2027-03-13'),
    formatDayRange('2027-03-28', '2027-04-02'),
    formatMonth('2027-05'),
    formatWeekday(0),
  ]).toEqual(expected);
});
