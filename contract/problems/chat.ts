import { defineProblems } from './definition';

export const chatProblems = defineProblems({
  conversation_closed: {
    status: 409,
    az: 'Bu söhbət bağlanıb, çünki həmsöhbətiniz artıq mesaj ala bilmir.',
    en: 'This conversation is closed, since the other side can no longer get messages.',
    ru: 'Этот чат закрыт: собеседник больше не получает в нём сообщения.',
  },
});
