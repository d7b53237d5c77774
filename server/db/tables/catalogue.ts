import type { Branch, ContactLink, Course, Service } from '@kp/contract/api/catalogue';
import type { Translated } from '@kp/contract/rules/language';
import type { CalendarDate } from '@kp/contract/rules/time';
import type { Generated } from 'kysely';

type Listed = { id: string; active: boolean; createdAt: string };

export interface CatalogueTables {
  /** One row at most. */
  institution: {
    id: string;
    name: Translated;
    about: Translated;
    phone: string | null;
    links: ContactLink[];
  };
  branches: Listed & {
    name: Translated;
    district: Translated;
    description: Translated;
    address: string;
    phone: string;
    /** Seven entries, Monday first; null is closed. */
    hours: Branch['hours'];
    links: ContactLink[];
  };
  closedDays: { branchId: string; date: CalendarDate; reason: Translated };
  branchPhotos: { publicId: string; branchId: string; position: number };
  courses: Listed & {
    branchId: string;
    kind: Course['kind'];
    title: Translated;
    content: Translated;
    /** In months. */
    ageMin: number;
    ageMax: number;
    scheduleText: Translated;
    monthlyPrice: number | null;
    topic: Generated<Course['topic']>;
    languages: Generated<Course['languages']>;
    dayLength: Course['dayLength'];
    included: Generated<Translated>;
    places: Generated<Course['places']>;
  };
  services: Listed & {
    branchId: string;
    title: Translated;
    description: Translated;
    price: number | null;
    unit: Service['unit'];
    topic: Generated<Service['topic']>;
  };
}
