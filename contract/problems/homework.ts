import { defineProblems } from './definition';

export const homeworkProblems = defineProblems({
  homework_confirmed: {
    status: 409,
    az: 'Müəllim bu tapşırığı artıq təsdiqləyib.',
    en: 'The teacher has already confirmed this task.',
    ru: 'Воспитатель уже подтвердил это задание.',
  },
  homework_has_history: {
    status: 409,
    az: 'Bu tapşırığı edən var, ona görə silmək olmaz.',
    en: 'Someone has done this task, so it cannot be removed.',
    ru: 'Это задание уже выполняли, поэтому удалить его нельзя.',
  },
  too_many_attachments: {
    status: 400,
    az: 'Bir tapşırığa ən çoxu {limit} fayl əlavə olunur.',
    en: 'A task takes at most {limit} attachments.',
    ru: 'К заданию можно прикрепить не больше {limit} файлов.',
  },
});
