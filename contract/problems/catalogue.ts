import { defineProblems } from './definition';

export const catalogueProblems = defineProblems({
  link_invalid: {
    status: 400,
    az: 'Bu ünvanı oxumaq olmur. Onu nümunədəki kimi yazın.',
    en: 'This address cannot be read. Write it like the example.',
    ru: 'Не удалось распознать адрес. Введите его, как в примере.',
  },
  closes_before_opening: {
    status: 400,
    az: 'Bağlanış saatı açılışdan sonra olmalıdır.',
    en: 'Closing time must be after opening time.',
    ru: 'Время закрытия должно быть позже открытия.',
  },
  closed_days_reversed: {
    status: 400,
    az: 'Son gün ilk gündən əvvəl ola bilməz.',
    en: 'The last day cannot be before the first.',
    ru: 'Последний день не может быть раньше первого.',
  },
  closed_days_too_long: {
    status: 400,
    az: 'Bir dəfəyə ən çox üç ay qeyd etmək olar.',
    en: 'Mark at most three months at a time.',
    ru: 'За один раз можно отметить не больше трёх месяцев.',
  },
  age_not_in_halves: {
    status: 400,
    az: 'Yaş tam və ya yarım illərlə olmalıdır.',
    en: 'An age must be in whole or half years.',
    ru: 'Возраст указывается с точностью до полугода.',
  },
  ages_reversed: {
    status: 400,
    az: 'Yuxarı yaş həddi aşağı həddən kiçik ola bilməz.',
    en: 'The oldest age cannot be below the youngest.',
    ru: 'Верхняя граница возраста не может быть меньше нижней.',
  },
  gallery_full: {
    status: 409,
    az: 'Filialın ən çox {limit} şəkli ola bilər. Əvvəlcə birini silin.',
    en: 'A branch can have up to {limit} photos. Remove one first.',
    ru: 'У филиала может быть не больше {limit} фото. Сначала удалите одно из них.',
  },
});
