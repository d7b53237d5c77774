import { defineWords } from '../defineWords';

export const useConnectionWords = defineWords('connection', {
  en: {
    unreachable: 'No connection to the server. Check the internet and try again.',
    tooLarge: 'This is too large to send.',
  },
  az: {
    unreachable: 'Serverlə əlaqə yoxdur. İnterneti yoxlayıb yenidən cəhd edin.',
    tooLarge: 'Bu, göndərmək üçün çox böyükdür.',
  },
  ru: {
    unreachable: 'Нет связи с сервером. Проверьте интернет и повторите попытку.',
    tooLarge: 'Слишком большой размер для отправки.',
  },
});
