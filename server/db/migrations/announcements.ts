export const announcementsSchema = [
  `create table "announcements" (
    "id" text primary key, "scope" text not null, "targetId" text, "targetName" jsonb not null,
    "branchId" text references "branches", "title" jsonb not null, "body" jsonb not null,
    "createdBy" text not null references "users", "createdAt" text not null, "withdrawnAt" text)`,
  `create index "announcementsByTime" on "announcements" ("createdAt", "id")`,
  `create index "notificationsByAnnouncement" on "notifications" ("targetRef", "readAt")
    where "kind" = 'announcement'`,
];
