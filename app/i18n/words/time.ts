import { defineWords } from '../defineWords';

export const useTimeWords = defineWords('time', {
  en: {
    today: 'Today',
    yesterday: 'Yesterday',
    tomorrow: 'Tomorrow',
    bakuTime: 'Baku time',
    zoneTime: '{{city}} time',
  },
  az: {
    today: 'Bu gün',
    yesterday: 'Dünən',
    tomorrow: 'Sabah',
    bakuTime: 'Bakı vaxtı',
    zoneTime: '{{city}} vaxtı',
  },
  ru: {
    today: 'Сегодня',
    yesterday: 'Вчера',
    tomorrow: 'Завтра',
    bakuTime: 'Бакинское время',
    zoneTime: 'Часовой пояс: {{city}}',
  },
});
