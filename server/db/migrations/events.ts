export const eventsSchema = [
  `create table "events" (
    "id" text primary key, "branchId" text not null references "branches", "title" jsonb not null,
    "startsAt" text not null, "endsAt" text not null, "place" text not null,
    "wholeBranch" boolean not null, "search" text not null, "createdAt" text not null)`,
  `create index "eventsByBranch" on "events" ("branchId", "endsAt")`,
  `create table "eventGroups" (
    "eventId" text not null references "events" on delete cascade,
    "groupId" text not null references "groups", primary key ("eventId", "groupId"))`,
  `create index "notificationsByReminder" on "notifications" ("targetRef") where "kind" = 'reminder'`,
];
