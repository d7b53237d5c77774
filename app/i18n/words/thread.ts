import { defineWords } from '../defineWords';

export const useThreadWords = defineWords('thread', {
  en: {
    send: 'Send',
    waiting: 'Waiting to be sent',
    failed: 'Not sent',
    sent: 'Sent',
    read: 'Read',
    retry: 'Send again',
    discard: 'Delete',
  },
  az: {
    send: 'Göndər',
    waiting: 'Göndərilməyi gözləyir',
    failed: 'Göndərilmədi',
    sent: 'Göndərildi',
    read: 'Oxundu',
    retry: 'Yenidən göndər',
    discard: 'Sil',
  },
  ru: {
    send: 'Отправить',
    waiting: 'Ждёт отправки',
    failed: 'Не отправлено',
    sent: 'Отправлено',
    read: 'Прочитано',
    retry: 'Отправить снова',
    discard: 'Удалить',
  },
});
