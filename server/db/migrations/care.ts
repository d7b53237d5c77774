export const careSchema = [
  `create table "careEntries" (
    "id" text primary key, "childId" text not null references "children", "date" text not null,
    "at" text not null, "type" text not null, "meal" text, "measure" integer,
    "detail" jsonb not null, "note" text, "authorId" text not null references "users",
    "createdAt" text not null, "editedAt" text)`,
  // Covers the fortnight's averages, so they never touch the table.
  `create index "careByDay" on "careEntries" ("childId", "date", "type", "meal", "measure")`,
  `create table "runningNaps" (
    "childId" text primary key references "children", "id" text not null unique,
    "date" text not null, "start" text not null, "authorId" text not null references "users",
    "createdAt" text not null)`,
];
