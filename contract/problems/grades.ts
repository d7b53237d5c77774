import { defineProblems } from './definition';

export const gradesProblems = defineProblems({
  grade_in_future: {
    status: 400,
    az: 'Gələcək gün üçün qiymət yazmaq olmaz.',
    en: 'A grade cannot be given for a future day.',
    ru: 'Нельзя поставить оценку за будущий день.',
  },
  subject_inactive: {
    status: 409,
    az: 'Bu fənn artıq istifadə olunmur.',
    en: 'This subject is no longer in use.',
    ru: 'Этот предмет больше не используется.',
  },
});
