import type { Language } from './language';

export const ROSTER_MAX_BYTES = 5 * 1024 * 1024;
export const ROSTER_MAX_ROWS = 5000;
export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** The template's columns, in its order. A file may use the titles of any language. */
export const ROSTER_TITLES = {
  firstName: { az: 'Ad', en: 'First name', ru: 'Имя' },
  lastName: { az: 'Soyad', en: 'Last name', ru: 'Фамилия' },
  birthDate: { az: 'Doğum tarixi', en: 'Date of birth', ru: 'Дата рождения' },
  branch: { az: 'Filial', en: 'Branch', ru: 'Филиал' },
  group: { az: 'Qrup', en: 'Group', ru: 'Группа' },
  startDate: { az: 'Başlama tarixi', en: 'Start date', ru: 'Дата начала' },
  monthlyFee: { az: 'Aylıq ödəniş', en: 'Monthly fee', ru: 'Плата в месяц' },
  allergies: { az: 'Allergiya', en: 'Allergies', ru: 'Аллергия' },
  parentName: { az: 'Valideynin adı', en: 'Parent name', ru: 'Имя родителя' },
  parentPhone: { az: 'Valideynin telefonu', en: 'Parent phone', ru: 'Телефон родителя' },
  relation: { az: 'Qohumluq', en: 'Relation', ru: 'Родство' },
  secondName: { az: 'İkinci valideynin adı', en: 'Second parent name', ru: 'Имя второго родителя' },
  secondPhone: {
    az: 'İkinci valideynin telefonu',
    en: 'Second parent phone',
    ru: 'Телефон второго родителя',
  },
  secondRelation: {
    az: 'İkinci valideynin qohumluğu',
    en: 'Second parent relation',
    ru: 'Родство второго родителя',
  },
} satisfies Record<string, Record<Language, string>>;

export type RosterColumn = keyof typeof ROSTER_TITLES;
export const ROSTER_COLUMNS = Object.keys(ROSTER_TITLES) as RosterColumn[];
