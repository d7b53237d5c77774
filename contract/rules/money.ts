import type { Language } from './language';

/** Manats with two decimals, as the API carries them: `"150.00"`. Sums are made in whole qəpik. */
export type Money = string;

export const toQepik = (money: Money) => Math.round(Number(money) * 100);

export const fromQepik = (qepik: number): Money => (qepik / 100).toFixed(2);

const NO_BREAK = '\u00a0';
const MARKS = {
  az: { group: '.', decimal: ',' },
  en: { group: ',', decimal: '.' },
  ru: { group: NO_BREAK, decimal: ',' },
};

export function formatMoney(money: Money, language: Language): string {
  const { group, decimal } = MARKS[language];
  const [whole = '', cents = ''] = Math.abs(Number(money)).toFixed(2).split('.');
  const digits = whole.replace(/\B(?=(\d{3})+$)/g, group) + decimal + cents;
  const sign = Number(money) < 0 ? '−' : '';
  return sign + (language === 'en' ? `₼${digits}` : `${digits}${NO_BREAK}₼`);
}

export type TypedMoney = { money: Money } | { problem: 'money_invalid' | 'money_ambiguous' };

/** Takes `150,50`, `150.5`, `1 250` and `₼1,250.50`. `1.250` could be either, so it is refused. */
export function readTypedMoney(typed: string): TypedMoney {
  const bare = typed.replace(/₼|azn|manat|ман(ат)?\.?/gi, '').trim();
  if (/^\d{1,3}[.,]\d{3}$/.test(bare)) return { problem: 'money_ambiguous' };
  const parts = /^(\d+|\d{1,3}([\s.,])\d{3}(?:\2\d{3})*)(?:([.,])(\d{1,2}))?$/.exec(bare);
  if (!parts) return { problem: 'money_invalid' };
  const [, whole = '', groupMark, decimalMark, cents = ''] = parts;
  const manats = Number(whole.replace(/\D/g, ''));
  if ((groupMark && groupMark === decimalMark) || manats > 999_999) {
    return { problem: 'money_invalid' };
  }
  return { money: `${manats}.${cents.padEnd(2, '0')}` };
}
