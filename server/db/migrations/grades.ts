export const gradesSchema = [
  `create table "subjects" (
    "id" text primary key, "name" jsonb not null, "active" boolean not null,
    "search" text not null, "sortKey" text not null, "createdAt" text not null)`,
  `create table "grades" (
    "id" text primary key, "childId" text not null references "children",
    "subjectId" text not null references "subjects", "date" text not null,
    "value" integer not null, "comment" text, "at" text not null,
    "authorId" text not null references "users", "createdAt" text not null, "editedAt" text)`,
  `create unique index "gradesBySubject" on "grades" ("childId", "subjectId", "date")`,
  `create index "gradesByDay" on "grades" ("childId", "date")`,
];
