import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { LANGUAGES, pickText, toCapitals } from './language';
import { normaliseLogin } from './login';
import { formatMoney, fromQepik, readTypedMoney, toQepik } from './money';
import { compareNames } from './names';
import { foldForSearch, searchWords } from './search';
import {
  lastDayOf,
  mondayOf,
  readTypedDate,
  readTypedTime,
  shiftDate,
  shiftMonth,
  toInstant,
  toLocal,
} from './time';

const SEEDED = { seed: 20250310 };

describe('time', () => {
  test('the day and the clock are the institution’s', () => {
    expect(toLocal('2025-03-10T20:30Z', 240)).toEqual({ date: '2025-03-11', time: '00:30' });
    expect(toInstant('2025-03-11', '08:40', 240)).toBe('2025-03-11T04:40:00.000Z');
  });

  test('calendar steps cross months, years and leap days', () => {
    expect(shiftDate('2024-02-28', 2)).toBe('2024-03-01');
    expect(mondayOf('2025-03-16')).toBe('2025-03-10');
    expect(shiftMonth('2025-01', -1)).toBe('2024-12');
    expect(lastDayOf('2024-02')).toBe('2024-02-29');
  });

  test.each(['03.04.2022', '3/4/22', '3-4-2022', ' 2022-04-03 ', '2022.4.3'])(
    '%s is 3 April',
    (typed) => expect(readTypedDate(typed)).toBe('2022-04-03'),
  );

  test.each(['31.02.2022', '04.13.2022', '3.4', '3.4.202', 'soon'])('%s is no date', (typed) =>
    expect(readTypedDate(typed)).toBeNull(),
  );

  test('clock times are read as typed', () => {
    expect(['8:40', '08.40', '8 40', '840', '0840'].map(readTypedTime)).toEqual(
      Array(5).fill('08:40'),
    );
    expect(['8', '13', '1305'].map(readTypedTime)).toEqual(['08:00', '13:00', '13:05']);
    expect(['24:00', '8:60', '8:4', '', 'noon'].map(readTypedTime)).toEqual(Array(5).fill(null));
  });
});

describe('money', () => {
  test('each language has its own form', () => {
    expect(LANGUAGES.map((language) => formatMoney('1250.50', language))).toEqual([
      '1.250,50\u00a0₼',
      '₼1,250.50',
      '1\u00a0250,50\u00a0₼',
    ]);
  });

  test('typed amounts are taken, unless they can be read two ways', () => {
    expect(readTypedMoney('150,50')).toEqual({ money: '150.50' });
    expect(readTypedMoney('150.5')).toEqual({ money: '150.50' });
    expect(readTypedMoney('1 250 AZN')).toEqual({ money: '1250.00' });
    expect(readTypedMoney('1.250')).toEqual({ problem: 'money_ambiguous' });
    for (const typed of ['-5', '1.250.50', '1e3', '', '1000000']) {
      expect(readTypedMoney(typed), typed).toEqual({ problem: 'money_invalid' });
    }
  });

  test('any amount survives being shown and typed back', () => {
    const amounts = fc.integer({ min: 0, max: 99_999_999 });
    fc.assert(
      fc.property(amounts, fc.constantFrom(...LANGUAGES), (qepik, language) => {
        expect(toQepik(readTypedMoney(formatMoney(fromQepik(qepik), language)).money)).toBe(qepik);
      }),
      SEEDED,
    );
  });
});

describe('text', () => {
  test('falls back to az, en and then whatever exists', () => {
    expect(pickText({ az: 'Salam', en: 'Hello', ru: ' ' }, 'ru')).toBe('Salam');
    expect(pickText({ en: 'Hello', ru: 'Привет' }, 'az')).toBe('Hello');
    expect(pickText({ ru: 'Привет' }, 'en')).toBe('Привет');
  });

  test('capitals follow the language, and logins do not', () => {
    expect(toCapitals('Bildirişlər', 'az')).toBe('BİLDİRİŞLƏR');
    expect(toCapitals('Inbox is', 'en')).toBe('INBOX IS');
    expect(['ADMIN', 'ADMİN', ' admın '].map(normaliseLogin)).toEqual(Array(3).fill('admin'));
  });

  test('a phone is one login however it is typed', () => {
    const spellings = ['050 123 45 67', '(050) 123-45-67', '+994501234567', '994 50 123 45 67'];
    expect(spellings.map(normaliseLogin)).toEqual(Array(4).fill('+994501234567'));
    expect(normaliseLogin('leyla0501234567')).toBe('leyla0501234567');
  });

  test('names sort by the Azerbaijani alphabet', () => {
    const sorted = 'Cavid Çinarə Elvin Əli Həsən Xədicə Işıq İlkin Kamal Qasım Leyla'.split(' ');
    expect(sorted.toReversed().sort(compareNames)).toEqual(sorted);
  });

  test.each([
    ['nerimanov', 'Nərimanov'],
    ['narimanov', 'Nərimanov'],
    ['Нариманов', 'Nərimanov'],
    ['ismayil', 'İsmayıl'],
    ['shams', 'Şəms'],
    ['khatai', 'Xətai'],
  ])('%s finds %s', (query, name) => {
    expect(searchWords(query).filter((word) => foldForSearch(name).includes(word))).toHaveLength(1);
  });
});
