export const inboxSchema = [
  `create table "alertChoices" (
    "userId" text not null references "users", "kind" text not null, "enabled" boolean not null,
    primary key ("userId", "kind"))`,
  `create table "devices" (
    "token" text primary key, "platform" text not null, "userId" text not null references "users",
    "sessionId" text not null, "registeredAt" text not null)`,
  `create index "devicesByUser" on "devices" ("userId")`,
  `create table "pushes" (
    "id" text primary key, "notificationId" text not null, "token" text not null,
    "attempts" integer not null, "dueAt" text not null)`,
  `create unique index "pushesByItem" on "pushes" ("notificationId", "token")`,
  `create index "pushesByDue" on "pushes" ("dueAt")`,
];
