/** Apart from the Inbox's other words, since the bell is on the first screen. */
export const INBOX_TITLE = { az: 'Bildirişlər', en: 'Inbox', ru: 'Уведомления' };
