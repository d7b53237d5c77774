import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** A phone in its international form, or null. Numbers without a country are Azerbaijani. */
export function readTypedPhone(typed: string): string | null {
  const phone = parsePhoneNumberFromString(typed.trim(), { defaultCountry: 'AZ', extract: false });
  return phone?.isValid() ? phone.number : null;
}

/** One spelling per login. Case never follows a language here: `ADMIN` and `ADMİN` are `admin`. */
export const normaliseLogin = (typed: string) =>
  readTypedPhone(typed) ?? typed.normalize('NFC').trim().replace(/[İı]/g, 'i').toLowerCase();
