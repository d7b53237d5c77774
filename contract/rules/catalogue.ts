// The catalogue's vocabulary, apart from its schemas so that a guest's screens load no zod.

export const CATALOGUE_LIMITS = {
  name: 120,
  address: 200,
  line: 300,
  description: 2000,
  photos: 12,
  closedSpanDays: 92,
  /** In months. */
  age: 216,
};

export const COURSE_KINDS = ['programme', 'course'] as const;
export const DAY_LENGTHS = ['full', 'half'] as const;
export const PLACES = ['open', 'waiting'] as const;
export const PRICE_UNITS = ['month', 'visit', 'once'] as const;
export const TEACHING_LANGUAGES = ['az', 'ru', 'en', 'tr', 'de', 'fr'] as const;
export const LINK_KINDS = [
  'whatsapp',
  'telegram',
  'instagram',
  'facebook',
  'website',
  'email',
] as const;

/** A topic chooses an offer's icon and colour. */
export const COURSE_TOPICS = [
  'general',
  'music',
  'art',
  'dance',
  'sport',
  'swimming',
  'chess',
  'language',
  'maths',
  'science',
  'theatre',
] as const;
export const SERVICE_TOPICS = [
  'general',
  'transport',
  'meals',
  'lateStay',
  'speech',
  'health',
  'party',
  'trip',
] as const;

export type TeachingLanguage = (typeof TEACHING_LANGUAGES)[number];
export type LinkKind = (typeof LINK_KINDS)[number];
export type Topic = (typeof COURSE_TOPICS)[number] | (typeof SERVICE_TOPICS)[number];
