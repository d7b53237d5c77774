import { defineProblems } from './definition';

export const paymentsProblems = defineProblems({
  payment_zero: {
    status: 400,
    az: 'Məbləğ sıfırdan böyük olmalıdır.',
    en: 'The amount must be more than zero.',
    ru: 'Сумма должна быть больше нуля.',
  },
  payment_in_future: {
    status: 400,
    az: 'Ödəniş tarixi gələcəkdə ola bilməz.',
    en: 'The date paid cannot be in the future.',
    ru: 'Дата оплаты не может быть в будущем.',
  },
  payment_month_full: {
    status: 400,
    az: 'Bir ayın ödənişləri cəmi 10 milyon manatı keçə bilməz.',
    en: 'One month’s payments cannot add up to more than 10 million manats.',
    ru: 'Сумма платежей за один месяц не может превышать 10 миллионов манатов.',
  },
  payment_enrolment_foreign: {
    status: 400,
    az: 'Bu qeydiyyat həmin uşağa aid deyil.',
    en: 'This enrolment is not this child’s.',
    ru: 'Это зачисление не относится к этому ребёнку.',
  },
});
