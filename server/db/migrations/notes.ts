export const notesSchema = [
  `create table "notes" (
    "id" text primary key, "childId" text not null references "children",
    "authorId" text not null references "users", "clientId" text not null,
    "fromParent" boolean not null, "kind" text not null, "text" text not null,
    "firstDate" text, "lastDate" text, "reason" text, "person" text, "time" text,
    "createdAt" text not null, "readAt" text)`,
  `create index "notesByChild" on "notes" ("childId", "createdAt", "id")`,
  `create index "noticesByChild" on "notes" ("childId", "lastDate") where "lastDate" is not null`,
  `create index "notesUnseen" on "notes" ("childId") where "readAt" is null`,
  `create table "noteReads" (
    "userId" text not null references "users", "childId" text not null references "children",
    "upTo" text not null, primary key ("userId", "childId"))`,
];
