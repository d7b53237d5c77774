export const peopleSchema = [
  `create table "meta" ("key" text primary key, "value" text not null)`,
  `create table "branches" (
    "id" text primary key, "name" jsonb not null, "district" jsonb not null,
    "description" jsonb not null, "address" text not null, "phone" text not null,
    "hours" jsonb not null, "links" jsonb not null, "active" boolean not null,
    "createdAt" text not null)`,
  `create table "closedDays" (
    "branchId" text not null references "branches", "date" text not null, "reason" jsonb not null,
    primary key ("branchId", "date"))`,
  `create table "courses" (
    "id" text primary key, "branchId" text not null references "branches", "kind" text not null,
    "title" jsonb not null, "content" jsonb not null, "ageMin" integer not null,
    "ageMax" integer not null, "scheduleText" jsonb not null, "monthlyPrice" integer,
    "topic" text not null default 'general', "languages" jsonb not null default '[]',
    "dayLength" text, "included" jsonb not null default '{}',
    "places" text not null default 'open',
    "active" boolean not null, "createdAt" text not null)`,
  `create index "coursesByBranch" on "courses" ("branchId")`,
  `create table "services" (
    "id" text primary key, "branchId" text not null references "branches", "title" jsonb not null,
    "description" jsonb not null, "price" integer, "unit" text not null,
    "topic" text not null default 'general',
    "active" boolean not null, "createdAt" text not null)`,
  `create index "servicesByBranch" on "services" ("branchId")`,
  `create table "users" (
    "id" text primary key, "role" text not null, "login" text not null unique,
    "displayName" text not null, "passwordHash" text not null,
    "mustChangePassword" boolean not null, "status" text not null, "language" text not null,
    "allBranches" boolean not null, "search" text not null, "sortKey" text not null,
    "createdAt" text not null)`,
  `create index "usersByName" on "users" ("sortKey", "id")`,
  `create index "usersByRole" on "users" ("role", "sortKey", "id")`,
  `create table "userBranches" (
    "userId" text not null references "users", "branchId" text not null references "branches",
    primary key ("userId", "branchId"))`,
  `create table "tokens" (
    "hash" text primary key, "userId" text not null references "users", "sessionId" text not null,
    "kind" text not null, "generation" integer not null, "expiresAt" text not null)`,
  `create index "tokensBySession" on "tokens" ("sessionId")`,
  `create index "tokensByUser" on "tokens" ("userId")`,
  `create table "children" (
    "id" text primary key, "firstName" text not null, "lastName" text not null,
    "birthDate" text not null, "branchId" text not null references "branches", "photoId" text,
    "allergies" text not null, "active" boolean not null, "search" text not null,
    "sortKey" text not null, "createdAt" text not null)`,
  `create index "childrenByName" on "children" ("sortKey", "id")`,
  `create index "childrenByBranch" on "children" ("branchId", "sortKey", "id")`,
  `create table "parentLinks" (
    "parentId" text not null references "users", "childId" text not null references "children",
    "relation" text not null, "createdAt" text not null, primary key ("parentId", "childId"))`,
  `create index "parentLinksByChild" on "parentLinks" ("childId", "parentId")`,
  `create table "removedLinks" (
    "childId" text not null references "children", "parentId" text not null references "users",
    primary key ("childId", "parentId"))`,
  `create table "groups" (
    "id" text primary key, "branchId" text not null references "branches", "name" text not null,
    "programmeId" text references "courses", "active" boolean not null, "search" text not null,
    "sortKey" text not null, "createdAt" text not null)`,
  `create index "groupsByBranch" on "groups" ("branchId")`,
  `create table "groupTeachers" (
    "teacherId" text not null references "users", "groupId" text not null references "groups",
    primary key ("teacherId", "groupId"))`,
  `create index "groupTeachersByGroup" on "groupTeachers" ("groupId", "teacherId")`,
  `create table "enrolments" (
    "id" text primary key, "childId" text not null references "children",
    "groupId" text references "groups", "courseId" text references "courses",
    "startDate" text not null, "endDate" text, "status" text not null, "pausedOn" text,
    "monthlyFee" integer not null, "billingFrom" text not null, "createdAt" text not null,
    check (("groupId" is null) <> ("courseId" is null)))`,
  `create index "enrolmentsByChild" on "enrolments" ("childId")`,
  `create index "enrolmentsByGroup" on "enrolments" ("groupId")`,
  `create table "notifications" (
    "id" text primary key, "userId" text not null references "users", "kind" text not null,
    "childId" text, "targetRef" text not null, "key" text, "title" jsonb not null,
    "body" jsonb not null, "createdAt" text not null, "readAt" text)`,
  `create unique index "notificationsByKey" on "notifications" ("userId", "key")`,
  `create index "notificationsByUser" on "notifications" ("userId", "createdAt", "id")`,
  `create index "notificationsUnread" on "notifications" ("userId", "childId") where "readAt" is null`,
  `create table "audit" (
    "id" text primary key, "at" text not null, "actorId" text not null references "users",
    "action" text not null, "targetId" text, "detail" jsonb not null)`,
  `create table "requests" (
    "authorId" text not null references "users", "clientId" text not null, "action" text not null,
    "result" jsonb not null, primary key ("authorId", "clientId"))`,
];
