import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import type { LinkKind } from './catalogue';
import { readTypedPhone } from './login';

/** A number as guests read it: `+994 12 555 01 01`, or a call centre's short `*0101`. */
export function readPublicPhone(typed: string): string | null {
  if (/^\*?\d{3,4}$/.test(typed.trim())) return typed.trim();
  const phone = readTypedPhone(typed);
  return phone && (parsePhoneNumberFromString(phone)?.formatInternational() ?? phone);
}

/** Only http and https: a guest will tap this. */
function readWebAddress(typed: string): string | null {
  const [, scheme = 'https://', host, rest = ''] =
    /^(https?:\/\/)?((?:[\p{L}\d-]+\.)+\p{L}{2,}(?::\d+)?)([/?#][^\s"<>]*)?$/iu.exec(typed) ?? [];
  return host ? `${scheme}${host}`.toLowerCase() + rest : null;
}

/** Takes a name with or without `@`, or an address on the network's own site. */
const profileOn = (site: string) => (typed: string) => {
  const onSite = new RegExp(
    `^(?:https?://)?(?:www\\.|m\\.)?${site.replace('.', '\\.')}/([^\\s"<>]+)$`,
    'i',
  );
  const path =
    onSite.exec(typed)?.[1] ?? /^@?([\w.]{2,64})$/.exec(typed)?.[1] ?? readTypedPhone(typed);
  return path ? `https://${site}/${path}` : null;
};

const READERS: Record<LinkKind, (typed: string) => string | null> = {
  whatsapp(typed) {
    const phone = readTypedPhone(typed.replace(/^(https?:\/\/)?wa\.me\/\+?/i, '+'));
    return phone && `https://wa.me/${phone.slice(1)}`;
  },
  telegram: (typed) => profileOn('t.me')(readTypedPhone(typed) ?? typed),
  instagram: profileOn('instagram.com'),
  facebook: profileOn('facebook.com'),
  website: readWebAddress,
  email(typed) {
    const address = /^(?:mailto:)?([\w.+-]+@(?:[\w-]+\.)+[a-z]{2,})$/i.exec(typed)?.[1];
    return address ? `mailto:${address}` : null;
  },
};

/** The address that a typed number, name or link stands for, or null. */
export const readTypedLink = (kind: LinkKind, typed: string) => READERS[kind](typed.trim());
