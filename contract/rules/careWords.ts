import type { Care, Mood, Portion, ToiletKind } from './care';
import type { Language } from './language';
import type { Meal } from './menu';

type Term = Meal | Portion | Mood | ToiletKind | 'sleep' | 'mood' | 'toilet' | 'eaten';

/** The short names that both a teacher's buttons and a parent's alerts use. */
export const CARE_TERMS: Record<Term, Record<Language, string>> = {
  breakfast: { az: 'Səhər yeməyi', en: 'Breakfast', ru: 'Завтрак' },
  lunch: { az: 'Nahar', en: 'Lunch', ru: 'Обед' },
  snack: { az: 'Qəlyanaltı', en: 'Snack', ru: 'Полдник' },
  eaten: { az: 'Nə qədər yeyib', en: 'Eaten', ru: 'Съедено' },
  none: { az: 'Heç', en: 'None', ru: 'Ничего' },
  half: { az: 'Yarısı', en: 'Half', ru: 'Половина' },
  full: { az: 'Hamısı', en: 'All', ru: 'Всё' },
  sleep: { az: 'Yuxu', en: 'Nap', ru: 'Сон' },
  mood: { az: 'Əhval', en: 'Mood', ru: 'Настроение' },
  happy: { az: 'Şən', en: 'Happy', ru: 'Весёлое' },
  calm: { az: 'Sakit', en: 'Calm', ru: 'Ровное' },
  sad: { az: 'Kefsiz', en: 'Sad', ru: 'Грустное' },
  upset: { az: 'Narahat', en: 'Upset', ru: 'Плохое' },
  toilet: { az: 'Tualet', en: 'Toilet', ru: 'Туалет' },
  wet: { az: 'Yaş', en: 'Wet', ru: 'Мокрый' },
  soiled: { az: 'Çirkli', en: 'Soiled', ru: 'Грязный' },
  potty: { az: 'Qarşok', en: 'Potty', ru: 'Горшок' },
  accident: { az: 'Çatdırmadı', en: 'Accident', ru: 'Не успели' },
};

/** An entry as a label and its value, such as `Nap · 13:00–14:30`. */
export function describeCare(care: Care, language: Language) {
  const term = (name: Term) => CARE_TERMS[name][language];
  switch (care.type) {
    case 'meal':
      return `${term(care.detail.meal)} · ${term('eaten')}: ${term(care.detail.portion)}`;
    case 'sleep':
      return `${term('sleep')} · ${care.detail.start}–${care.detail.end}`;
    case 'mood':
      return `${term('mood')} · ${term(care.detail.mood)}`;
    case 'toilet':
      return `${term('toilet')} · ${term(care.detail.kind)}`;
  }
}
