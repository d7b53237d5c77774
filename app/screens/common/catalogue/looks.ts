import type { LinkKind, Topic } from '@kp/contract/rules/catalogue';
import { isCourse, type Offer } from '@kp/contract/rules/offers';
import type { IconName } from '../../../components/Icon';
import type { Hue } from '../../../config/tokens';

type Look = { icon: IconName; hue: Hue };

export const TOPIC_LOOKS: Record<Topic, Look> = {
  general: { icon: 'star-four-points', hue: 'violet' },
  music: { icon: 'music', hue: 'violet' },
  art: { icon: 'palette', hue: 'pink' },
  dance: { icon: 'dance-ballroom', hue: 'red' },
  sport: { icon: 'soccer', hue: 'green' },
  swimming: { icon: 'swim', hue: 'cyan' },
  chess: { icon: 'chess-knight', hue: 'blue' },
  language: { icon: 'translate', hue: 'indigo' },
  maths: { icon: 'abacus', hue: 'amber' },
  science: { icon: 'flask', hue: 'cyan' },
  theatre: { icon: 'drama-masks', hue: 'amber' },
  transport: { icon: 'bus-school', hue: 'cyan' },
  meals: { icon: 'silverware-fork-knife', hue: 'amber' },
  lateStay: { icon: 'clock-plus', hue: 'indigo' },
  speech: { icon: 'account-voice', hue: 'pink' },
  health: { icon: 'heart-pulse', hue: 'red' },
  party: { icon: 'cake-variant', hue: 'violet' },
  trip: { icon: 'bag-personal', hue: 'green' },
};

export const LINK_LOOKS: Record<LinkKind, Look> = {
  whatsapp: { icon: 'whatsapp', hue: 'green' },
  telegram: { icon: 'send', hue: 'blue' },
  instagram: { icon: 'instagram', hue: 'pink' },
  facebook: { icon: 'facebook', hue: 'indigo' },
  website: { icon: 'web', hue: 'cyan' },
  email: { icon: 'email', hue: 'violet' },
};

export const lookOf = (offer: Offer): Look =>
  isCourse(offer) && offer.kind === 'programme'
    ? { icon: offer.dayLength === 'half' ? 'weather-sunset' : 'white-balance-sunny', hue: 'amber' }
    : TOPIC_LOOKS[offer.topic];
