import { LONGEST_AWAY_DAYS } from '../rules/notes';
import { defineProblems } from './definition';

export const notesProblems = defineProblems({
  away_ends_before_start: {
    status: 400,
    az: 'Son gün ilk gündən əvvəl ola bilməz.',
    en: 'The last day cannot be before the first.',
    ru: 'Последний день не может быть раньше первого.',
  },
  away_too_long: {
    status: 400,
    az: `Bir bildiriş ən çox ${LONGEST_AWAY_DAYS} günü əhatə edə bilər.`,
    en: `One notice can cover ${LONGEST_AWAY_DAYS} days at most.`,
    ru: `В одном сообщении можно указать не больше ${LONGEST_AWAY_DAYS} дней.`,
  },
  notice_in_past: {
    status: 400,
    az: 'Bu gün artıq keçib. Bu günü və ya sonrakı günü seçin.',
    en: 'That day has passed. Choose today or a later day.',
    ru: 'Этот день уже прошёл. Выберите сегодняшний или более поздний.',
  },
});
