import { act, renderHook } from '@testing-library/react-native';
import { setClock } from './clock';
import { currentFormat, defineWords, useToday } from './index';
import { i18n } from './language';

const { t } = defineWords('tested', {
  en: { hello: 'Hello, {{name}}', tasks_one: '{{count}} task', tasks_other: '{{count}} tasks' },
  az: { hello: 'Salam, {{name}}', tasks_other: '{{count}} tapşırıq' },
  ru: {
    hello: 'Привет, {{name}}',
    tasks_one: '{{count}} задание',
    tasks_few: '{{count}} задания',
    tasks_many: '{{count}} заданий',
  },
});

const at = (instant) => setClock(`${Date.parse(instant)} 240 Asia/Baku`);

test.each([
  ['en', ['1 task', '2 tasks', '5 tasks', '21 tasks', '1.5 tasks']],
  ['az', ['1 tapşırıq', '2 tapşırıq', '5 tapşırıq', '21 tapşırıq', '1.5 tapşırıq']],
  ['ru', ['1 задание', '2 задания', '5 заданий', '21 задание', '1.5 задания']],
])('counts in %s', async (language, sentences) => {
  await i18n.changeLanguage(language);
  expect([1, 2, 5, 21, 1.5].map((count) => t('tasks', { count }))).toEqual(sentences);
});

test('a value is text, never markup or another slot', async () => {
  await i18n.changeLanguage('en');
  expect(t('hello', { name: '<b>{{count}} $t(hello)' })).toBe('Hello, <b>{{count}} $t(hello)');
});

test('instants read on the institution’s clock', async () => {
  await i18n.changeLanguage('en');
  at('2025-03-10T20:30:00Z');
  const format = currentFormat();
  expect(format.moment('2025-03-11T04:40:00Z')).toBe('08:40');
  expect(format.moment('2025-03-10T04:40:00Z')).toBe('Yesterday, 08:40');
  expect(format.moment('2024-12-30T04:40:00Z')).toBe('30 December 2024, 08:40');
});

test('an open app rolls over at the institution’s midnight', () => {
  jest.useFakeTimers();
  at('2025-03-10T19:59:30Z');
  const { result } = renderHook(useToday);
  expect(result.current).toBe('2025-03-10');
  act(() => jest.advanceTimersByTime(31_000));
  expect(result.current).toBe('2025-03-11');
  jest.useRealTimers();
});
