export const homeworkSchema = [
  `create table "homework" (
    "id" text primary key, "groupId" text not null references "groups", "title" text not null,
    "body" text not null, "dueDate" text not null, "authorId" text not null references "users",
    "createdAt" text not null, "editedAt" text)`,
  `create index "homeworkByGroup" on "homework" ("groupId", "dueDate", "id")`,
  `create table "homeworkStatuses" (
    "homeworkId" text not null references "homework" on delete cascade,
    "childId" text not null references "children", "state" text not null,
    "dueDate" text not null, "assignedAt" text not null, "updatedAt" text not null,
    primary key ("homeworkId", "childId"))`,
  `create index "homeworkByDue" on "homeworkStatuses" ("childId", "dueDate", "homeworkId")`,
  `create index "homeworkByDay" on "homeworkStatuses" ("childId", "assignedAt")`,
  `create index "homeworkByState" on "homeworkStatuses" ("dueDate") where "state" = 'assigned'`,
  `create table "homeworkFiles" (
    "publicId" text primary key references "files",
    "homeworkId" text not null references "homework" on delete cascade)`,
  `create index "homeworkFilesByTask" on "homeworkFiles" ("homeworkId")`,
];
