import { expect, test } from 'vitest';
import {
  ageInMonths,
  capitalise,
  formatAge,
  formatDay,
  formatDuration,
  formatMonth,
  formatWeekday,
  formatWeekdayAndDay,
} from './dateWords';
import { LANGUAGES } from './language';

const inEach = (write) => LANGUAGES.map((language) => write(language).replaceAll('\u00a0', ' '));

test('months and days follow each language', () => {
  expect(inEach((l) => formatMonth('2025-03', l))).toEqual([
    'mart 2025',
    'March 2025',
    'март 2025',
  ]);
  expect(inEach((l) => formatDay('2025-03-10', l))).toEqual(['10 mart', '10 March', '10 марта']);
  expect(inEach((l) => formatWeekdayAndDay('2025-06-02', l))).toEqual([
    'bazar ertəsi, 2 iyun',
    'Monday, 2 June',
    'понедельник, 2 июня',
  ]);
});

test('weeks start on Monday, and short weekdays differ from one another', () => {
  expect(inEach((l) => formatWeekday(6, l))).toEqual(['bazar', 'Sunday', 'воскресенье']);
  for (const language of LANGUAGES) {
    const names = [0, 1, 2, 3, 4, 5, 6].map((day) => formatWeekday(day, language, 'short'));
    expect(new Set(names).size).toBe(7);
  }
});

test('a heading keeps the dot of the Azerbaijani i', () => {
  expect(capitalise(formatMonth('2025-07', 'az'), 'az')).toBe('İyul 2025');
});

test.each([
  [12, '1 yaş', '1 year', '1 год'],
  [24, '2 yaş', '2 years', '2 года'],
  [60, '5 yaş', '5 years', '5 лет'],
  [11, '11 ay', '11 months', '11 месяцев'],
  [30, '2 yaş 6 ay', '2 years 6 months', '2 года 6 месяцев'],
  [253, '21 yaş 1 ay', '21 years 1 month', '21 год 1 месяц'],
])('an age of %i months', (months, ...words) => {
  expect(inEach((l) => formatAge(months, l))).toEqual(words);
});

test('durations leave out an empty unit', () => {
  expect(inEach((l) => formatDuration(90, l))).toEqual([
    '1 saat 30 dəq',
    '1 h 30 min',
    '1 ч 30 мин',
  ]);
  expect(inEach((l) => formatDuration(120, l))).toEqual(['2 saat', '2 h', '2 ч']);
  expect(inEach((l) => formatDuration(0, l))).toEqual(['0 dəq', '0 min', '0 мин']);
});

test('a month of age is counted on its day', () => {
  expect(ageInMonths('2022-04-03', '2025-04-02')).toBe(35);
  expect(ageInMonths('2022-04-03', '2025-04-03')).toBe(36);
});
