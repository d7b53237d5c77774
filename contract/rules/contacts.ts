import type { ContactLink } from '../api/catalogue';

export type Reachable = { phone: string | null; mobile: boolean; links: ContactLink[] };

const digitsOf = (phone: string) => phone.replace(/[^\d+*]/g, '');

export const callUrl = (phone: string) => `tel:${digitsOf(phone)}`;

/** A link as people would write it down. */
export const linkText = ({ kind, url }: ContactLink) =>
  kind === 'whatsapp'
    ? url.replace('https://wa.me/', '+')
    : url
        .replace(/^https:\/\/(t\.me|instagram\.com)\/(?=[\w.]+$)/, '@')
        .replace(/^(https:\/\/|mailto:)/, '');

export type AskChannel = 'whatsapp' | 'telegram' | 'sms';

/** Where a ready message goes: a messenger, else a mobile number. Null leaves the share sheet. */
export function askRouteOf(
  { phone, mobile, links }: Reachable,
  message: string,
): { channel: AskChannel; url: string } | null {
  const text = encodeURIComponent(message);
  for (const channel of ['whatsapp', 'telegram'] as const) {
    const url = links.find((link) => link.kind === channel)?.url;
    if (url) return { channel, url: `${url}${url.includes('?') ? '&' : '?'}text=${text}` };
  }
  // `?&` is read by both iOS and Android.
  return mobile && phone ? { channel: 'sms', url: `sms:${digitsOf(phone)}?&body=${text}` } : null;
}
