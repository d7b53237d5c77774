import { defineWords } from '../defineWords';

export const useRecordWords = defineWords('records', {
  en: {
    branch: 'Branch',
    allBranches: 'All branches',
    inactive: 'Inactive',
    saved: 'Saved',
    edit: 'Edit',
    child: 'Child',
    searchHint: 'Check the spelling, or try fewer letters.',
  },
  az: {
    branch: 'Filial',
    allBranches: 'Bütün filiallar',
    inactive: 'Deaktiv',
    saved: 'Yadda saxlanıldı',
    edit: 'Düzəliş et',
    child: 'Uşaq',
    searchHint: 'Yazılışı yoxlayın və ya daha az hərf yazın.',
  },
  ru: {
    branch: 'Филиал',
    allBranches: 'Все филиалы',
    inactive: 'Неактивно',
    saved: 'Сохранено',
    edit: 'Изменить',
    child: 'Ребёнок',
    searchHint: 'Проверьте написание или введите меньше букв.',
  },
});
