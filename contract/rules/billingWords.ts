import type { PaymentMethod, PaymentStatus } from './billing';
import type { Language } from './language';

// Shared by the screens and the exported list, so that both use the same terms.

export const STATUS_NAMES: Record<PaymentStatus, Record<Language, string>> = {
  paid: { az: 'Ödənilib', en: 'Paid', ru: 'Оплачено' },
  partial: { az: 'Qismən', en: 'Partial', ru: 'Частично' },
  overdue: { az: 'Gecikir', en: 'Overdue', ru: 'Просрочено' },
  due: { az: 'Gözlənilir', en: 'Due', ru: 'К оплате' },
};

export const METHOD_NAMES: Record<PaymentMethod, Record<Language, string>> = {
  cash: { az: 'Nağd', en: 'Cash', ru: 'Наличные' },
  card: { az: 'Kart', en: 'Card', ru: 'Карта' },
  transfer: { az: 'Köçürmə', en: 'Transfer', ru: 'Перевод' },
};
