export const chatSchema = [
  `create table "conversations" (
    "id" text primary key, "channelId" text not null unique,
    "parentId" text not null references "users", "childId" text not null references "children",
    "teacherId" text references "users", "branchId" text not null references "branches",
    "lastSeq" integer not null, "parentReadSeq" integer not null, "staffReadSeq" integer not null,
    "updatedAt" text not null)`,
  `create index "conversationsByParent" on "conversations" ("parentId", "updatedAt", "id")`,
  `create index "conversationsByTeacher" on "conversations" ("teacherId", "updatedAt", "id")`,
  `create table "messages" (
    "id" text primary key, "conversationId" text not null references "conversations",
    "seq" integer not null, "authorId" text not null references "users", "clientId" text not null,
    "side" text not null, "text" text not null, "imageId" text, "createdAt" text not null)`,
  `create unique index "messagesInOrder" on "messages" ("conversationId", "seq")`,
  `create unique index "messagesByClientId" on "messages" ("authorId", "clientId")`,
  `create index "messagesByImage" on "messages" ("imageId") where "imageId" is not null`,
];
