import type { Kysely } from 'kysely';
import type { PeopleTables } from './people';
import type { CatalogueTables } from './catalogue';
import type { MediaTables } from './media';
import type { AttendanceTables } from './attendance';
import type { CareTables } from './care';
import type { NotesTables } from './notes';
import type { MenusTables } from './menus';
import type { EventsTables } from './events';
import type { PaymentsTables } from './payments';
import type { HomeworkTables } from './homework';
import type { GradesTables } from './grades';
import type { InboxTables } from './inbox';
import type { AnnouncementsTables } from './announcements';
import type { ChatTables } from './chat';

export interface Tables
  extends
    PeopleTables,
    CatalogueTables,
    MediaTables,
    AttendanceTables,
    CareTables,
    NotesTables,
    MenusTables,
    EventsTables,
    PaymentsTables,
    HomeworkTables,
    GradesTables,
    InboxTables,
    AnnouncementsTables,
    ChatTables {}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
