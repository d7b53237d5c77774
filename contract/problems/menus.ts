import { defineProblems } from './definition';

export const menusProblems = defineProblems({
  meal_twice: {
    status: 400,
    az: 'Hər yemək gündə bir dəfə göstərilə bilər.',
    en: 'Each meal can be given once a day.',
    ru: 'Каждый приём пищи указывается один раз в день.',
  },
  menu_none_earlier: {
    status: 409,
    az: 'Köçürmək üçün əvvəlki həftələrdə menyu yoxdur.',
    en: 'No earlier week has a menu to copy.',
    ru: 'В прошлых неделях нет меню, которое можно скопировать.',
  },
});
