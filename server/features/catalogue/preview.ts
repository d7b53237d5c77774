import type { Branch, Catalogue } from '@kp/contract/api/catalogue';
import { formatYearRange, type AgeRange } from '@kp/contract/rules/ages';
import {
  fillTemplate,
  pickText,
  type Language,
  type Translated,
} from '@kp/contract/rules/language';
import { formatMoney } from '@kp/contract/rules/money';
import {
  coursesOf,
  factsOf,
  isCourse,
  priceOf,
  unitOf,
  type Offer,
} from '@kp/contract/rules/offers';

const WORDS = {
  branches: { az: 'Filial seçin', en: 'Find your branch', ru: 'Выберите филиал' },
  courses: { az: 'Kurslar', en: 'Courses', ru: 'Курсы' },
  contacts: { az: 'Əlaqə', en: 'Contacts', ru: 'Контакты' },
  ages: { az: '{value} yaş', en: 'Ages {value}', ru: 'Возраст {value}' },
  from: { az: 'Aylıq, ən azı {value}', en: 'From {value} a month', ru: 'От {value} в месяц' },
  month: { az: 'Ayda {value}', en: '{value} a month', ru: '{value} в месяц' },
  visit: { az: 'Hər dəfə {value}', en: '{value} a visit', ru: '{value} за посещение' },
  once: { az: 'Birdəfəlik {value}', en: '{value} once', ru: '{value} разово' },
};

const LISTED = 12;

export type Card = { path: string; title: string; facts: string; photoId?: string };

/** What an address of the catalogue is about, for a link's preview and a page's first content. */
export type Preview = Card & { about: string; cards: Card[] };

/** Undefined for an address outside the catalogue; null for something that is not on offer. */
export function previewOf(
  { institution, branches }: Catalogue,
  path: string,
  language: Language,
): Preview | null | undefined {
  const text = (translated: Translated) => pickText(translated, language);
  const say = (word: keyof typeof WORDS, value = '') =>
    fillTemplate(WORDS[word][language], { value });
  const facts = (...parts: (string | null | false)[]) => parts.filter(Boolean).join(' · ');
  const ages = (range: AgeRange | null) => range && say('ages', formatYearRange(range));

  function branchCard(branch: Branch): Card {
    const { ages: span, lowestFee } = factsOf(branch);
    return {
      path: `branches/${branch.id}`,
      title: text(branch.name),
      facts: facts(
        text(branch.district),
        ages(span),
        lowestFee && say('from', formatMoney(lowestFee, language)),
      ),
      photoId: branch.photos[0]?.id,
    };
  }
  function offerCard(offer: Offer, branchName = ''): Card {
    const price = priceOf(offer);
    return {
      path: `${isCourse(offer) ? 'courses' : 'services'}/${offer.id}`,
      title: text(offer.title),
      facts: facts(
        branchName,
        isCourse(offer) && ages(offer),
        price && say(unitOf(offer), formatMoney(price, language)),
      ),
    };
  }

  const [, kind, id] =
    /^(branches|courses|services|contacts)(?:\/([^/]+))?\/?$/.exec(path.toLowerCase()) ?? [];
  if (!id) {
    if (kind !== 'branches' && kind !== 'courses' && kind !== 'contacts') return undefined;
    const listed = branches.slice(0, LISTED);
    const cards = {
      branches: () => listed.map(branchCard),
      courses: () =>
        listed.flatMap((branch) =>
          coursesOf(branch).map((course) => offerCard(course, text(branch.name))),
        ),
      contacts: () =>
        listed.map((branch) => ({
          ...branchCard(branch),
          photoId: undefined,
          facts: facts(branch.address, branch.phone),
        })),
    }[kind]();
    return {
      path: kind,
      title: say(kind),
      facts: '',
      about: text(institution.about),
      photoId: branches[0]?.photos[0]?.id,
      cards: cards.slice(0, LISTED),
    };
  }
  for (const branch of branches) {
    if (kind === 'branches' && branch.id === id) {
      const cards = [...branch.courses, ...branch.services]
        .slice(0, LISTED)
        .map((offer) => offerCard(offer));
      return { ...branchCard(branch), about: text(branch.description), cards };
    }
    const offers: Offer[] =
      kind === 'courses' ? branch.courses : kind === 'services' ? branch.services : [];
    const offer = offers.find((one) => one.id === id);
    if (offer) {
      const about = text(isCourse(offer) ? offer.content : offer.description);
      return {
        ...offerCard(offer, text(branch.name)),
        about,
        photoId: branch.photos[0]?.id,
        cards: [branchCard(branch)],
      };
    }
  }
  return null;
}
