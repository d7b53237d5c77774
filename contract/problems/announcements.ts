import { defineProblems } from './definition';

export const announcementsProblems = defineProblems({
  audience_required: {
    status: 400,
    az: 'Elanın kimə ünvanlandığını seçin.',
    en: 'Choose who the announcement is for.',
    ru: 'Выберите, кому адресовано объявление.',
  },
});
