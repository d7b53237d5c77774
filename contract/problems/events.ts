import { defineProblems } from './definition';

export const eventsProblems = defineProblems({
  event_ends_early: {
    status: 400,
    az: 'Tədbir başlandıqdan sonra bitməlidir.',
    en: 'The event must end after it starts.',
    ru: 'Конец мероприятия должен быть позже начала.',
  },
  event_group_foreign: {
    status: 400,
    az: 'Yalnız seçilmiş filialın qruplarını seçin.',
    en: 'Choose groups of this branch only.',
    ru: 'Выберите группы только этого филиала.',
  },
});
