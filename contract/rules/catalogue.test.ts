import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { byFit, fitOf, formatYearRange } from './ages';
import { askRouteOf, callUrl, linkText } from './contacts';
import {
  districtKeyOf,
  filterBranches,
  filtersToLoosen,
  findCourses,
  searchCatalogue,
} from './finding';
import { fromQepik } from './money';
import { estimateOf, factsOf, missingLanguages, togglePick } from './offers';
import { closedRuns, openingAt, USUAL_HOURS, weeklyRuns } from './openingHours';
import { readPublicPhone, readTypedLink } from './typedContacts';

const years = (from, to) => ({ ageMin: from * 12, ageMax: to * 12 });
const course = (id, more) => ({
  id,
  kind: 'course',
  title: { en: id },
  languages: [],
  places: 'open',
  ...years(2, 6),
  ...more,
});
const programme = (id, more) => course(id, { kind: 'programme', ...more });
const service = (id, price, unit) => ({ id, title: { en: id }, price, unit });
const branch = (id, more) => ({
  id,
  name: { az: id },
  district: { az: id },
  address: '',
  hours: USUAL_HOURS,
  closedDays: [],
  courses: [],
  services: [],
  ...more,
});

const NARIMANOV = branch('Nərimanov', {
  courses: [
    programme('junior', { ...years(2, 3), languages: ['az'], monthlyPrice: '450.00' }),
    programme('senior', {
      ...years(4, 6),
      languages: ['ru'],
      monthlyPrice: '90.00',
      places: 'waiting',
    }),
    course('chess', {
      title: { az: 'Şahmat', en: 'Chess' },
      ...years(4, 6),
      monthlyPrice: '70.10',
    }),
    course('clay', { monthlyPrice: null }),
  ],
  services: [
    service('bus', '45.20', 'month'),
    service('speech', '25.00', 'visit'),
    service('check', '35.00', 'once'),
    service('party', null, 'once'),
  ],
});
const SHAMS = branch('Şəms', {
  address: 'İsmayıl bəy 3',
  courses: [course('music', { title: { ru: 'Музыка' }, monthlyPrice: '60.00' })],
});
const ALL = [NARIMANOV, SHAMS];
const WEDNESDAY = { date: '2025-03-12', time: '15:00' };
const ids = (list) => list.map((one) => (one.item ?? one).id);

describe('ages', () => {
  test('"2–3" runs until the fourth birthday', () => {
    expect([23, 24, 38, 47, 48].map((age) => fitOf(years(2, 3), age).kind)).toEqual([
      'later',
      'fits',
      'fits',
      'fits',
      'outgrown',
    ]);
    expect(fitOf(years(1.5, 2.5), 35).kind).toBe('fits');
  });
  test('at 2 years 6 months, "3–4" is in 6 months', () => {
    expect(fitOf(years(3, 4), 30)).toEqual({ kind: 'later', months: 6 });
  });
  test('what fits comes first, then what comes soonest', () => {
    const ranges = [years(1, 1), years(5, 6), years(3, 4), years(0.5, 2.5)];
    expect(byFit(ranges, 30).map(formatYearRange)).toEqual(['½–2½', '3–4', '5–6', '1']);
    expect(byFit(ranges, null)).toEqual(ranges);
  });
});

describe('opening hours', () => {
  const closedDays = ['13', '14', '17'].map((day) => ({ date: `2025-03-${day}`, reason: {} }));
  test.each([
    ['2025-03-12', '07:59', { open: false, next: { date: '2025-03-12', time: '08:00' } }],
    ['2025-03-12', '08:00', { open: true, until: '19:00' }],
    ['2025-03-12', '19:00', { open: false, next: { date: '2025-03-18', time: '08:00' } }],
    ['2025-03-13', '12:00', { open: false, next: { date: '2025-03-18', time: '08:00' } }],
  ])('on %s at %s', (date, time, opening) => {
    expect(openingAt({ hours: USUAL_HOURS, closedDays }, { date, time })).toEqual(opening);
  });
  test('a branch without hours never opens', () => {
    expect(openingAt({ hours: Array(7).fill(null), closedDays }, WEDNESDAY)).toEqual({
      open: false,
      next: null,
    });
  });
  test('neighbouring days are joined', () => {
    expect(weeklyRuns(USUAL_HOURS.with(2, null)).map(({ from, to }) => [from, to])).toEqual([
      [0, 1],
      [3, 4],
    ]);
    expect(
      closedRuns(closedDays, '2025-03-12').map(({ from, to }) => from.slice(8) + to.slice(8)),
    ).toEqual(['1314', '1717']);
  });
});

describe('finding', () => {
  test.each([
    ['nerimanov', 'Nərimanov'],
    ['narimanov', 'Nərimanov'],
    ['Нариманов', 'Nərimanov'],
    ['ismayil', 'Şəms'],
    ['shams', 'Şəms'],
  ])('%s finds %s and none of its offers', (typed, id) => {
    expect(searchCatalogue(ALL, typed)).toEqual({
      branches: [ALL.find((one) => one.id === id)],
      courses: [],
      services: [],
    });
  });
  test('an offer is found in any language, and narrowed by its branch', () => {
    for (const typed of ['шахмат', 'CHESS', 'sahmat nerimanov'])
      expect(ids(searchCatalogue(ALL, typed).courses)).toEqual(['chess']);
    expect(searchCatalogue(ALL, 'ar').branches).toEqual([]);
    expect(searchCatalogue(ALL, 'chess shams').courses).toEqual([]);
    expect(ids(searchCatalogue(ALL, 'muzyka').courses)).toEqual(['music']);
    expect(ids(searchCatalogue(ALL, 'bus').services)).toEqual(['bus']);
  });
  test('age and language must meet in one programme, and an empty result names what to loosen', () => {
    const filters = { age: 30, language: 'ru', district: districtKeyOf(NARIMANOV), openNow: true };
    const countWith = (wanted) => filterBranches(ALL, wanted, WEDNESDAY).length;
    expect(countWith(filters)).toBe(0);
    expect(filtersToLoosen(filters, countWith).map(({ name }) => name)).toEqual([
      'age',
      'language',
    ]);
  });
  test('a price limit never lets an unpriced course through, and programmes are no courses', () => {
    const none = { age: null, branchId: null, maxManats: null };
    expect(ids(findCourses(ALL, '', none))).toEqual(['chess', 'clay', 'music']);
    expect(ids(findCourses(ALL, '', { ...none, maxManats: 70 }))).toEqual(['music']);
    expect(ids(findCourses(ALL, '', { ...none, age: 30, branchId: 'Nərimanov' }))).toEqual([
      'clay',
    ]);
  });
});

describe('prices', () => {
  test('the lowest fee is that of a programme the child fits', () => {
    expect(factsOf(NARIMANOV)).toMatchObject({
      lowestFee: '90.00',
      places: 'open',
      languages: ['az', 'ru'],
      ages: years(2, 6),
    });
    expect(factsOf(NARIMANOV, { age: 30 }).lowestFee).toBe('450.00');
    expect(factsOf(NARIMANOV, { age: 60 }).places).toBe('waiting');
    expect(factsOf(NARIMANOV, { age: 6 })).toMatchObject({ lowestFee: null, places: null });
  });
  test('a month has one programme; other units stand apart and the unpriced are named', () => {
    const ticks = [
      'senior',
      'junior',
      'chess',
      'clay',
      'bus',
      'speech',
      'check',
      'party',
      'withdrawn',
    ];
    const estimate = estimateOf(
      NARIMANOV,
      ticks.reduce((picked, id) => togglePick(NARIMANOV, picked, id), []),
    );
    expect(estimate.total).toBe('565.30');
    expect([estimate.monthly, estimate.apart, estimate.unpriced].map(ids)).toEqual([
      ['junior', 'chess', 'bus'],
      ['speech', 'check'],
      ['clay', 'party'],
    ]);
    expect(estimateOf(NARIMANOV, ['clay']).total).toBeNull();
  });
  test('a total is exact to the qəpik', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(9_999_999), { minLength: 1 }), (amounts) => {
        const services = amounts.map((qepik, index) =>
          service(`${index}`, fromQepik(qepik), 'month'),
        );
        const { total } = estimateOf(branch('any', { services }), ids(services));
        return Number(total.replace('.', '')) === amounts.reduce((a, b) => a + b);
      }),
      { seed: 1 },
    );
  });
});

describe('contacts', () => {
  test('a question goes to a messenger, then to a mobile, and never to a landline', () => {
    const landline = {
      phone: '+994 12 555 01 01',
      mobile: false,
      links: [{ kind: 'instagram', url: 'https://instagram.com/a' }],
    };
    const mobile = { ...landline, phone: '+994 50 123 45 67', mobile: true };
    expect(askRouteOf(landline, 'a&b')).toBeNull();
    expect(askRouteOf(mobile, 'a&b').url).toBe('sms:+994501234567?&body=a%26b');
    expect(
      askRouteOf({ ...mobile, links: [{ kind: 'whatsapp', url: 'https://wa.me/1' }] }, 'a&b').url,
    ).toBe('https://wa.me/1?text=a%26b');
    expect(callUrl(landline.phone)).toBe('tel:+994125550101');
  });
  test.each([
    ['whatsapp', '050 123 45 67', 'https://wa.me/994501234567'],
    ['whatsapp', 'wa.me/994501234567', 'https://wa.me/994501234567'],
    ['telegram', '@gunes', 'https://t.me/gunes'],
    ['telegram', '0501234567', 'https://t.me/+994501234567'],
    [
      'instagram',
      'https://www.instagram.com/gunes.baku/?hl=az',
      'https://instagram.com/gunes.baku/?hl=az',
    ],
    ['facebook', 'm.facebook.com/gunes', 'https://facebook.com/gunes'],
    ['website', ' Gunes.example/Qəbul ', 'https://gunes.example/Qəbul'],
    ['website', 'http://gunes.example', 'http://gunes.example'],
    ['email', 'salam@gunes.example', 'mailto:salam@gunes.example'],
  ])('%s takes %s, and takes back what it shows', (kind, typed, url) => {
    expect(readTypedLink(kind, typed)).toBe(url);
    expect(readTypedLink(kind, linkText({ kind, url }))).toBe(url);
  });
  test('what is no address is refused', () => {
    for (const typed of ['javascript:alert(1)', 'data:text/html,x', 'gunes', 'a b.example'])
      expect(readTypedLink('website', typed)).toBeNull();
    expect(readTypedLink('instagram', 'https://elsewhere.example/x')).toBeNull();
    expect(['(012) 555-01-01', '*0101', '12'].map(readPublicPhone)).toEqual([
      '+994 12 555 01 01',
      '*0101',
      null,
    ]);
  });
});

test('a language is missing only where something was written', () => {
  expect(missingLanguages([{ az: 'a', en: 'a', ru: ' ' }, {}])).toEqual(['ru']);
});
