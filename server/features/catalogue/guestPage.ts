import { FIRST_CONTENT_ID, FIRST_DATA_ID } from '@kp/contract/api/firstContent';
import { pickText, toCapitals, type Language } from '@kp/contract/rules/language';
import type { Context } from '../../live/context';
import { currentEdition } from './edition';
import { previewOf, type Card, type Preview } from './preview';

const CATALOGUE_PATH = /^(branches|courses|services|contacts)\b/i;
const DESCRIPTION_LETTERS = 240;

/** It follows the app's own layout, so that little moves when the app takes over. */
const STYLE = `#${FIRST_CONTENT_ID}{position:fixed;inset:0;z-index:9;overflow:auto;padding:16px max(20px,50% - 540px);
background:#fff;color:#111827;font:15px/22px Roboto,system-ui,sans-serif;overflow-wrap:anywhere}
#${FIRST_CONTENT_ID} small{display:block;padding:14px 0;color:#6B7280;font:900 12px/16px Roboto,system-ui,sans-serif;letter-spacing:1.2px}
#${FIRST_CONTENT_ID} h1{margin:8px 0;font-size:30px;line-height:35px;font-weight:900}
#${FIRST_CONTENT_ID} ul{display:grid;grid-template-columns:repeat(auto-fill,minmax(min(290px,100%),1fr));gap:12px;margin:16px 0;padding:0;list-style:none}
#${FIRST_CONTENT_ID} a{display:block;overflow:hidden;padding:14px;border:1px solid #E5E7EB;border-radius:16px;color:#6B7280;font-size:13px;text-decoration:none}
#${FIRST_CONTENT_ID} b{display:block;color:#111827;font-size:17px;font-weight:900}
#${FIRST_CONTENT_ID} img{display:block;width:calc(100% + 28px);max-width:none;margin:-14px -14px 14px;aspect-ratio:2.1;object-fit:cover;background:#F3F4F6}`;

const escaped = (text: string) => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
const photoPath = (id: string, size: string) => `/api/catalogue/photos/${id}/${size}`;

function cardHtml({ path, title, facts, photoId }: Card) {
  const picture = photoId
    ? `<img alt="" loading="lazy" fetchpriority="low" src="${photoPath(photoId, 'card')}">`
    : '';
  return `<li><a href="/${path}">${picture}<b>${escaped(title)}</b>${escaped(facts)}</a></li>`;
}

const contentHtml = ({ title, facts, about, cards }: Preview, eyebrow: string) =>
  `<main id="${FIRST_CONTENT_ID}"><small>${escaped(eyebrow)}</small><h1>${escaped(title)}</h1>` +
  [facts, about].map((text) => text && `<p>${escaped(text)}</p>`).join('') +
  `<ul>${cards.map(cardHtml).join('')}</ul></main>`;

function headHtml({ path, title, facts, about, photoId }: Preview, site: string, origin: string) {
  const description = Array.from([facts, about].filter(Boolean).join('. '))
    .slice(0, DESCRIPTION_LETTERS)
    .join('');
  const properties = {
    'og:type': 'website',
    'og:site_name': site,
    'og:title': title,
    'og:description': description,
    'og:url': `${origin}/${path}`,
    // The full size is a JPEG, which every messenger reads.
    'og:image': photoId && origin + photoPath(photoId, 'full'),
  };
  return [
    `<title>${escaped([title, site].filter(Boolean).join(' · '))}</title>`,
    `<meta name="description" content="${escaped(description)}">`,
    '<meta name="twitter:card" content="summary_large_image">',
    ...Object.entries(properties).map(([name, value]) =>
      value ? `<meta property="${name}" content="${escaped(value)}">` : '',
    ),
    `<style>${STYLE}</style>`,
  ].join('');
}

type Visit = { path: string; origin: string; language: Language };

/**
 * The app's page with a link preview, content to read before any script has run, and the catalogue
 * itself. Undefined for an address outside the catalogue.
 */
export async function guestPage(context: Context, page: string, { path, origin, language }: Visit) {
  if (!CATALOGUE_PATH.test(path)) return undefined;
  const { catalogue, json } = await currentEdition(context);
  const preview = previewOf(catalogue, path, language);
  if (preview === undefined) return undefined;
  const { clock } = context;
  const site = pickText(catalogue.institution.name, language);
  const time = escaped(`${clock.ms()} ${clock.offsetAt(clock.ms())} ${clock.zone}`);
  const data = `<script type="application/json" id="${FIRST_DATA_ID}" data-clock="${time}">${json.toString().replaceAll('<', '\\u003c')}</script>`;
  // Replacements are functions, since a `$` in a name would otherwise be read as a pattern.
  const html = page
    .replace(/<html lang="\w+"/, `<html lang="${language}"`)
    .replace(
      '</body>',
      () => `${preview ? contentHtml(preview, toCapitals(site, language)) : ''}${data}</body>`,
    )
    .replace(/<title>.*?<\/title>/, (plain) => (preview ? headHtml(preview, site, origin) : plain));
  return { html, withdrawn: preview === null };
}
